import { readDocument } from '@nearhand/recognition/documents';
import { extractWrittenProcedures } from '@nearhand/recognition/procedures';
import { getFileFormat, UnreadableFileError } from '@nearhand/shared/knowledge';

export async function probeFile(file: string): Promise<unknown> {
  try {
    const format = getFileFormat(file);
    if (format === 'video') throw new UnreadableFileError('mislabelled');
    const [best] = extractWrittenProcedures((await readDocument(file, format)).passages);
    return {
      title: best?.title ?? null,
      steps: best?.steps.map((step) => ({ ...step, mediaUrl: null })) ?? [],
    };
  } catch (error) {
    if (error instanceof UnreadableFileError) return { steps: [], failure: error.reason };
    throw error;
  }
}
