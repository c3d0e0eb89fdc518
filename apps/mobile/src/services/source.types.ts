export interface SourceObserver<Value> {
  /** `confirmed` is false while the server has not answered, when the value may be only a part of the truth. */
  next(value: Value, confirmed?: boolean): void;
  error(error: unknown): void;
}

/** Something that a screen can watch with `useLive`. Screens that ask for the same key share one subscription. */
export interface Source<Value> {
  key: string;
  /** Keeps the last value on the device, for a start with no network. */
  persist?: boolean;
  subscribe(observer: SourceObserver<Value>): () => void;
}
