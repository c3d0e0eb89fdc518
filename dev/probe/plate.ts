import { readFile } from 'node:fs/promises';
import { readNameplate } from '@nearhand/recognition/ocr';

export async function probeFile(file: string): Promise<unknown> {
  const { tag, fields } = await readNameplate(await readFile(file));
  return { tag, fields };
}
