import { getFileName, getMimeType, type FileStorage, type RecordStorage } from '@nearhand/shared/offline';
import { openDB, type IDBPDatabase } from 'idb';
import type { StorageArea } from './storage-area.types';

const OBJECT_STORES = ['records', 'files'] as const;
type ObjectStoreName = (typeof OBJECT_STORES)[number];

let database: Promise<IDBPDatabase> | undefined;

/** An object URL pins its blob's disk space until it is revoked, so each stored file gets only one. */
const objectUrlsByPath = new Map<string, string>();

function openDatabase(): Promise<IDBPDatabase> {
  database ??= openDB('nearhand', 1, {
    upgrade: (created) => OBJECT_STORES.forEach((name) => created.createObjectStore(name)),
    terminated: () => (database = undefined),
  });
  return database;
}

function buildPrefix(userId: string, area: StorageArea): string {
  return `${userId}/${area}/`;
}

function buildPrefixRange(prefix: string): IDBKeyRange {
  return IDBKeyRange.bound(prefix, `${prefix}\uffff`);
}

function revokeObjectUrl(path: string): void {
  URL.revokeObjectURL(objectUrlsByPath.get(path) ?? '');
  objectUrlsByPath.delete(path);
}

function getObjectStorage(storeName: ObjectStoreName, userId: string, area: StorageArea): RecordStorage {
  const prefix = buildPrefix(userId, area);
  // With the default durability, a transaction completes before it is flushed to disk.
  const durability = area === 'outbox' || area === 'intake' ? 'strict' : 'relaxed';
  return {
    async listKeys(): Promise<string[]> {
      const paths = await (await openDatabase()).getAllKeys(storeName, buildPrefixRange(prefix));
      return paths.map((path) => String(path).slice(prefix.length));
    },
    read: async (key) => (await openDatabase()).get(storeName, prefix + key),
    async write(key, value): Promise<void> {
      const transaction = (await openDatabase()).transaction(storeName, 'readwrite', { durability });
      await Promise.all([transaction.store.put(value, prefix + key), transaction.done]);
    },
    remove: async (key) => (await openDatabase()).delete(storeName, prefix + key),
  };
}

export function getRecordStorage(userId: string, area: StorageArea): RecordStorage {
  return getObjectStorage('records', userId, area);
}

export function getFileStorage(userId: string, area: StorageArea): FileStorage {
  const blobs = getObjectStorage('files', userId, area);
  const prefix = buildPrefix(userId, area);
  return {
    listKeys: blobs.listKeys,
    async read(key) {
      const blob = await blobs.read(key);
      if (!(blob instanceof Blob)) return null;
      const uri = objectUrlsByPath.get(prefix + key) ?? URL.createObjectURL(blob);
      objectUrlsByPath.set(prefix + key, uri);
      return { uri, name: getFileName(key), mimeType: blob.type, size: blob.size };
    },
    async write(key, file): Promise<void> {
      const blob = await (await fetch(file.uri)).blob();
      await blobs.write(key, blob.slice(0, blob.size, getMimeType(key)));
    },
    async remove(key): Promise<void> {
      await blobs.remove(key);
      revokeObjectUrl(prefix + key);
    },
  };
}

export async function clearArea(userId: string, area: StorageArea): Promise<void> {
  const prefix = buildPrefix(userId, area);
  for (const name of OBJECT_STORES) await (await openDatabase()).delete(name, buildPrefixRange(prefix));
  [...objectUrlsByPath.keys()].filter((path) => path.startsWith(prefix)).forEach(revokeObjectUrl);
}

export async function getFreeBytes(): Promise<number> {
  if (!isSecureContext) return Infinity;
  const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
  return quota - usage;
}

/** Without this grant, a browser that is low on disk space may evict the origin's storage. */
export function requestPersistentStorage(): void {
  if (isSecureContext) navigator.storage.persist().catch(console.warn);
}

export function isDiskFullError(error: unknown): boolean {
  return error instanceof DOMException && error.name === 'QuotaExceededError';
}
