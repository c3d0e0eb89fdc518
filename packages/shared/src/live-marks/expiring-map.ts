import { ObservableValue } from '../marks';

/** A map whose entries are removed `ttlMs` after their last update. */
export class ExpiringMap<Value> {
  readonly values = new ObservableValue<readonly Value[]>([]);
  private readonly entries = new Map<string, { value: Value; timer: ReturnType<typeof setTimeout> }>();

  constructor(private readonly ttlMs: number) {}

  get(key: string): Value | undefined {
    return this.entries.get(key)?.value;
  }

  /** A null `value` deletes the entry. */
  set(key: string, value: Value | null): void {
    clearTimeout(this.entries.get(key)?.timer);
    if (value === null) this.entries.delete(key);
    else this.entries.set(key, { value, timer: setTimeout(() => this.set(key, null), this.ttlMs) });
    this.values.set([...this.entries.values()].map((entry) => entry.value));
  }

  clear(): void {
    for (const key of [...this.entries.keys()]) this.set(key, null);
  }
}
