export interface CachedRecord<Value> {
  value: Value;
  savedAt: number;
}

export async function readCachedRecord<Value>(
  _userId: string,
  _key: string,
): Promise<CachedRecord<Value> | null> {
  return null;
}

export async function writeCachedRecord(
  _userId: string,
  _key: string,
  _record: CachedRecord<unknown>,
): Promise<void> {}
