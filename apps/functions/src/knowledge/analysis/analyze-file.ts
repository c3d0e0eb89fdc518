import { readFile } from 'node:fs/promises';
import type { Chapter, FileFormat, KnowledgeItem } from '@nearhand/shared/knowledge';
import type { FileStore } from '@nearhand/shared/offline';
import { writeItemFile } from '../item-files';
import type { FileAnalysis, ProgressReporter } from './analysis.types';
import { withLocalCopy } from './local-copy';

const THUMBNAIL_SIDE_PIXELS = 320;
/** A chapter's thumbnail is taken after its start, when the camera has settled. */
const THUMBNAIL_OFFSET_SEC = 1.5;
/** The fraction of a job's progress that text extraction or transcription accounts for. */
const RECOGNITION_FRACTION = 0.85;

// Derived files have deterministic names, so a repeated attempt leaves no orphans.

async function analyzeVideo(
  files: FileStore,
  item: KnowledgeItem,
  path: string,
  reportProgress: ProgressReporter,
): Promise<FileAnalysis> {
  const { extractStill, indexVideo, openVideo, transcodeForPlayback } =
    await import('@nearhand/recognition/video');
  const video = await openVideo(path);
  const index = await indexVideo(video, (fraction) =>
    reportProgress('transcribing', RECOGNITION_FRACTION * fraction),
  );
  reportProgress('finishing', RECOGNITION_FRACTION);

  const chapters: Chapter[] = [];
  for (const chapter of index.chapters) {
    const still = await extractStill(video, chapter.startSec + THUMBNAIL_OFFSET_SEC, THUMBNAIL_SIDE_PIXELS);
    chapters.push({
      ...chapter,
      thumbnailKey: await writeItemFile(files, item, `chapter-${chapters.length}.jpg`, still),
    });
  }
  const thumbnail = await extractStill(video, THUMBNAIL_OFFSET_SEC, THUMBNAIL_SIDE_PIXELS);
  const thumbnailKey = await writeItemFile(files, item, 'thumbnail.jpg', thumbnail);

  let playbackKey: string | null = null;
  if (video.needsTranscoding) {
    const playbackPath = `${path}-playback.mp4`;
    await transcodeForPlayback(video, playbackPath);
    playbackKey = await writeItemFile(files, item, 'playback.mp4', await readFile(playbackPath));
  }
  return {
    passages: index.passages,
    nameplateFields: [],
    itemFields: { chapters, thumbnailKey, playbackKey, durationSec: video.durationSec },
  };
}

async function analyzeDocument(
  files: FileStore,
  item: KnowledgeItem & { format: Exclude<FileFormat, 'video'> },
  path: string,
  reportProgress: ProgressReporter,
): Promise<FileAnalysis> {
  const { readDocument, renderPages } = await import('@nearhand/recognition/documents');
  const { passages, pageCount, nameplateFields } = await readDocument(path, item.format, (fraction) =>
    reportProgress('extracting', RECOGNITION_FRACTION * fraction),
  );
  reportProgress('finishing', RECOGNITION_FRACTION);
  const pageImages = await renderPages(path, item.format, [1], THUMBNAIL_SIDE_PIXELS);
  const thumbnailKey = await writeItemFile(files, item, 'thumbnail.jpg', pageImages.get(1));
  return { passages, nameplateFields, itemFields: { pageCount, thumbnailKey } };
}

/** Runs recognition on the item's file and stores its thumbnails and playback copy. */
export function analyzeFile(
  files: FileStore,
  item: KnowledgeItem,
  reportProgress: ProgressReporter,
): Promise<FileAnalysis> {
  const { format } = item;
  return withLocalCopy(files, item.storageKey, (path) =>
    format === 'video'
      ? analyzeVideo(files, item, path, reportProgress)
      : analyzeDocument(files, { ...item, format }, path, reportProgress),
  );
}
