export interface SourceObserver<Value> {
  /** `confirmed` is false until the server has responded; `value` may then be incomplete. */
  next(value: Value, confirmed?: boolean): void;
  error(error: unknown): void;
}

/** A data source for `useLive`. Sources with the same `key` share one subscription. */
export interface Source<Value> {
  key: string;
  /** Caches the last confirmed value on the device, for offline use. */
  persist?: boolean;
  subscribe(observer: SourceObserver<Value>): () => void;
}
