/** Where the server keeps photos. It knows nothing of owners; its callers check that. */
export interface PhotoStore {
  put(key: string, file: Uint8Array): Promise<void>;
  /** A link that works for a minute. */
  getUrl(key: string): Promise<string>;
  /** Succeeds when there is nothing to delete. */
  delete(key: string): Promise<void>;
}
