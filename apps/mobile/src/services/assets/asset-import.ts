import {
  findStrippedTagErrors,
  MAX_IMPORT_BYTES,
  readAssetSheet,
  type AssetSheet,
} from '@nearhand/shared/asset-files';
import {
  IMPORT_CHUNK_ROWS,
  importAssets,
  PREVIEW_CHUNK_TAGS,
  previewTags,
  type ImportedAsset,
  type ImportTotals,
} from '@nearhand/shared/assets';
import { splitIntoChunks } from '@nearhand/shared/core';
import type { LocalFile } from '@nearhand/shared/offline';
import { invokeOperation } from '../invoke-operation';
import { readFileBytes } from '../offline/files';

export interface ImportPreview extends AssetSheet {
  fileName: string;
  /** The tags in `rows` that update an existing asset. */
  existingTags: Set<string>;
}

/** Parses `file` and compares its tags with the stored ones. It writes nothing. */
export async function buildImportPreview(file: LocalFile): Promise<ImportPreview> {
  const { checkTableSize } = await import('@nearhand/shared/tables');
  checkTableSize(file.size, MAX_IMPORT_BYTES);
  const { rows, errors } = await readAssetSheet(await readFileBytes(file));
  const tagChunks = splitIntoChunks(
    rows.map(({ asset }) => asset.tag),
    PREVIEW_CHUNK_TAGS,
  );
  const previews = await Promise.all(tagChunks.map((tags) => invokeOperation(previewTags, { tags })));
  const strippedTagErrors = findStrippedTagErrors(
    rows,
    previews.flatMap(({ strippedTags }) => strippedTags),
  );
  return {
    fileName: file.name,
    rows,
    errors: [...errors, ...strippedTagErrors].sort((a, b) => a.row - b.row),
    existingTags: new Set(previews.flatMap(({ existingTags }) => existingTags)),
  };
}

/** Sends `assets` in order, one transaction per chunk, and reports the totals of each committed chunk. */
export async function uploadAssets(
  assets: readonly ImportedAsset[],
  onChunk: (totals: ImportTotals) => void,
): Promise<void> {
  for (const chunk of splitIntoChunks(assets, IMPORT_CHUNK_ROWS)) {
    onChunk(await invokeOperation(importAssets, { assets: chunk }));
  }
}
