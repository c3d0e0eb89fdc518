import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils';
import { getRecordStorage } from './device-storage';

/** Increment when the shape of any cached value changes. Older records are then ignored and refetched. */
const CACHE_FORMAT_VERSION = 1;

export interface CachedRecord<Value> {
  value: Value;
  savedAt: number;
}

/** A source key can be a serialized query, which is too long for a file name. */
function hashKey(key: string): string {
  return bytesToHex(sha256(utf8ToBytes(key)));
}

async function readByHash<Value>(userId: string, hash: string): Promise<CachedRecord<Value> | null> {
  const stored = (await getRecordStorage(userId, 'records').read(hash)) as
    (CachedRecord<Value> & { version: number }) | null | undefined;
  return stored?.version === CACHE_FORMAT_VERSION ? stored : null;
}

export function readCachedRecord<Value>(userId: string, key: string): Promise<CachedRecord<Value> | null> {
  return readByHash(userId, hashKey(key));
}

export function writeCachedRecord(userId: string, key: string, record: CachedRecord<unknown>): Promise<void> {
  return getRecordStorage(userId, 'records').write(hashKey(key), {
    ...record,
    version: CACHE_FORMAT_VERSION,
  });
}

/** Removes records saved before `minSavedAt`, except those of `pinnedKeys`. */
export async function pruneCachedRecords(
  userId: string,
  pinnedKeys: string[],
  minSavedAt: number,
): Promise<void> {
  const records = getRecordStorage(userId, 'records');
  const pinnedHashes = new Set(pinnedKeys.map(hashKey));
  for (const hash of await records.listKeys()) {
    if (pinnedHashes.has(hash)) continue;
    const record = await readByHash(userId, hash);
    if (!record || record.savedAt < minSavedAt) await records.remove(hash);
  }
}
