import { indexVideo, openVideo } from '@nearhand/recognition/video';
import { UnreadableFileError } from '@nearhand/shared/knowledge';

export async function probeFile(file: string): Promise<unknown> {
  try {
    const { passages, chapters } = await indexVideo(await openVideo(file));
    return { text: passages.map(({ text }) => text).join(' '), chapters };
  } catch (error) {
    if (error instanceof UnreadableFileError) return { text: '', chapters: [], failure: error.reason };
    throw error;
  }
}
