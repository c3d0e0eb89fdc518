// `@nearhand/shared/tables` is imported on demand to keep the spreadsheet libraries out of the start-up bundle.
import type { LocalFile } from '@nearhand/shared/offline';
import type { Table, TableSpec } from '@nearhand/shared/tables';
import { readFileBytes, saveFile } from '../offline/files';

/** Rejects an oversized file before reading it into memory. */
export async function readTableFile<Column extends string>(
  file: LocalFile,
  spec: TableSpec<Column>,
): Promise<Table<Column>> {
  const { checkTableSize, readTable } = await import('@nearhand/shared/tables');
  checkTableSize(file.size, spec.maxBytes);
  return readTable(await readFileBytes(file), spec);
}

export async function saveCsv(name: string, rows: (string | number | null)[][]): Promise<void> {
  const { toCsv } = await import('@nearhand/shared/tables');
  await saveFile({ name, mimeType: 'text/csv', content: toCsv(rows) });
}
