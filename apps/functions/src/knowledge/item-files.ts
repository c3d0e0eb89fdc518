import type { KnowledgeItem, Suggestion } from '@nearhand/shared/knowledge';
import { buildStorageKey, type FileStore } from '@nearhand/shared/offline';

export function buildItemKey(item: Pick<KnowledgeItem, 'id' | 'orgId'>, fileName: string): string {
  return buildStorageKey({ orgId: item.orgId, directory: 'knowledge', recordId: item.id, fileName });
}

/** Stores `bytes` under the item's directory and returns the key, or returns null when there are no bytes. */
export async function writeItemFile(
  files: FileStore,
  item: KnowledgeItem,
  fileName: string,
  bytes: Uint8Array | null | undefined,
): Promise<string | null> {
  if (!bytes) return null;
  const key = buildItemKey(item, fileName);
  await files.write(key, bytes);
  return key;
}

export function listItemKeys(item: KnowledgeItem): string[] {
  return [
    item.storageKey,
    item.playbackKey,
    item.thumbnailKey,
    ...item.chapters.map(({ thumbnailKey }) => thumbnailKey),
    ...item.frames.map(({ storageKey }) => storageKey),
  ].filter((key) => key !== null);
}

export function listSuggestionKeys({ steps }: Suggestion): string[] {
  return steps.flatMap(({ stillKey }) => stillKey ?? []);
}
