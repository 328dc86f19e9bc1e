export type Stop = () => void;

/** Hears only what the server itself said, never an empty answer made up while offline. */
export interface Observer<Value> {
  next(value: Value): void;
  /** A listener ends with its error. Without this, it rests until the next resume or refresh. */
  error?(error: unknown): void;
}
