import { getFileName, getMimeType, type FileStorage, type RecordStorage } from '@nearhand/shared/offline';
import { Directory, File, Paths } from 'expo-file-system';
import { generateId } from '../../services/ids';
import type { StorageArea } from './storage-area.types';

const SUBDIRECTORIES = ['records', 'files'] as const;
type Subdirectory = (typeof SUBDIRECTORIES)[number];

/** Marks a completely written value that has not replaced the previous one yet. */
const PENDING_SUFFIX = '.pending';
const DISK_FULL_THRESHOLD_BYTES = 100 * 1024 * 1024;

/** Paths are computed on every use, because iOS moves the document directory on each app update. */
function ensureDirectory(userId: string, area: StorageArea, subdirectory: Subdirectory): Directory {
  const directory = new Directory(Paths.document, 'nearhand', userId, area, subdirectory);
  if (!directory.exists) directory.create({ intermediates: true });
  return directory;
}

function deleteIfExists(file: File): void {
  if (file.exists) file.delete();
}

/** Writes to a temporary file and renames it, so that `target` is never partially written. */
async function writeAtomically(
  target: File,
  writeContent: (temporary: File) => void | Promise<void>,
): Promise<void> {
  // `moveSync` changes the instance's URI, so each step uses a new `File`.
  const temporaryName = `partial-${generateId()}`;
  try {
    await writeContent(new File(Paths.cache, temporaryName));
    new File(Paths.cache, temporaryName).moveSync(target, { overwrite: true });
  } finally {
    deleteIfExists(new File(Paths.cache, temporaryName));
  }
}

function parseJsonOrNull(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

export function getRecordStorage(userId: string, area: StorageArea): RecordStorage {
  const getFile = (key: string): File => new File(ensureDirectory(userId, area, 'records'), key);

  // An overwriting move deletes, then renames. After a crash in between, the pending file holds the value.
  function commitPendingWrite(key: string): void {
    const pending = getFile(key + PENDING_SUFFIX);
    if (pending.exists) pending.moveSync(getFile(key), { overwrite: true });
  }

  return {
    async listKeys(): Promise<string[]> {
      const files = ensureDirectory(userId, area, 'records').list();
      return [...new Set(files.map(({ name }) => name.replace(PENDING_SUFFIX, '')))];
    },
    async read(key): Promise<unknown> {
      commitPendingWrite(key);
      const file = getFile(key);
      return file.exists ? parseJsonOrNull(file.textSync()) : undefined;
    },
    async write(key, value): Promise<void> {
      commitPendingWrite(key);
      await writeAtomically(getFile(key + PENDING_SUFFIX), (temporary) =>
        temporary.write(JSON.stringify(value)),
      );
      commitPendingWrite(key);
    },
    async remove(key): Promise<void> {
      commitPendingWrite(key);
      deleteIfExists(getFile(key));
    },
  };
}

export function getFileStorage(userId: string, area: StorageArea): FileStorage {
  // Keys never contain "~", so the mapping is reversible.
  const getFile = (key: string): File =>
    new File(ensureDirectory(userId, area, 'files'), key.replaceAll('/', '~'));
  return {
    listKeys: async () =>
      ensureDirectory(userId, area, 'files')
        .list()
        .map(({ name }) => name.replaceAll('~', '/')),
    async read(key) {
      const file = getFile(key);
      return file.exists
        ? { uri: file.uri, name: getFileName(key), mimeType: getMimeType(key), size: file.size }
        : null;
    },
    write: async (key, file) =>
      writeAtomically(getFile(key), (temporary) => new File(file.uri).copy(temporary)),
    remove: async (key) => deleteIfExists(getFile(key)),
  };
}

export async function clearArea(userId: string, area: StorageArea): Promise<void> {
  for (const subdirectory of SUBDIRECTORIES) ensureDirectory(userId, area, subdirectory).delete();
}

export async function getFreeBytes(): Promise<number> {
  return Paths.availableDiskSpace;
}

/** Android reports ENOSPC. iOS localizes its message, so the free space is checked as well. */
export function isDiskFullError(error: unknown): boolean {
  return /ENOSPC|\bspace\b/i.test(String(error)) || Paths.availableDiskSpace < DISK_FULL_THRESHOLD_BYTES;
}

export function requestPersistentStorage(): void {
  // Android and iOS never evict the document directory.
}
