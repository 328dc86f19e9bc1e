export type Stop = () => void;

/** Hears only what the server itself said, never an empty answer made up while offline. */
export interface Observer<Value> {
  next(value: Value): void;
  /** A listener ends with its error. */
  error?(error: unknown): void;
  /** The listener has lost its connection, and will carry on when that returns. */
  interrupted?(): void;
}
