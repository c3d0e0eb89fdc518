import type { ImportTotals } from '@nearhand/shared/assets';
import { useState } from 'react';
import { buildImportPreview, uploadAssets, type ImportPreview } from '../../services/assets/asset-import';
import { pickFile } from '../../services/offline/files';
import { describeError } from '../../services/toast';

const ZERO_TOTALS: ImportTotals = { created: 0, updated: 0, unchanged: 0 };

interface AssetImport {
  phase: 'idle' | 'reading' | 'preview' | 'uploading' | 'done';
  preview: ImportPreview | null;
  totals: ImportTotals;
  importedCount: number;
  /** Why the file could not be read, or why the upload stopped. */
  error: string | null;
  chooseFile: () => Promise<void>;
  /** Starts the upload, or resumes it after the last committed chunk. */
  startUpload: () => Promise<void>;
}

export function useAssetImport(): AssetImport {
  const [phase, setPhase] = useState<AssetImport['phase']>('idle');
  const [preview, setPreview] = useState<ImportPreview | null>(null);
  const [totals, setTotals] = useState(ZERO_TOTALS);
  const [error, setError] = useState<string | null>(null);
  const importedCount = totals.created + totals.updated + totals.unchanged;

  async function chooseFile(): Promise<void> {
    try {
      // Devices report many different MIME types for CSV, so the reader detects the format from the content.
      const file = await pickFile(['*/*']);
      if (!file) return;
      setPhase('reading');
      setPreview(null);
      setTotals(ZERO_TOTALS);
      setError(null);
      setPreview(await buildImportPreview(file));
      setPhase('preview');
    } catch (cause) {
      setError(describeError(cause));
      setPhase('idle');
    }
  }

  function addTotals(chunk: ImportTotals): void {
    setTotals(({ created, updated, unchanged }) => ({
      created: created + chunk.created,
      updated: updated + chunk.updated,
      unchanged: unchanged + chunk.unchanged,
    }));
  }

  async function startUpload(): Promise<void> {
    if (!preview) return;
    setPhase('uploading');
    setError(null);
    try {
      await uploadAssets(
        preview.rows.slice(importedCount).map(({ asset }) => asset),
        addTotals,
      );
      setPhase('done');
    } catch (cause) {
      setError(describeError(cause));
      setPhase('preview');
    }
  }

  return { phase, preview, totals, importedCount, error, chooseFile, startUpload };
}
