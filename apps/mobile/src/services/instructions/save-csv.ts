import { saveFile } from '../offline/files';

export async function saveCsv(name: string, rows: (string | number | null)[][]): Promise<void> {
  // Loaded on demand to keep the spreadsheet libraries out of the start-up bundle.
  const { toCsv } = await import('@nearhand/shared/tables');
  await saveFile({ name, mimeType: 'text/csv', content: toCsv(rows) });
}
