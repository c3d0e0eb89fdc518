import type { KnowledgeItem, SuggestedStep } from '@nearhand/shared/knowledge';
import type { FileStore } from '@nearhand/shared/offline';

const VIDEO_STILL_SIDE_PIXELS = 960;
const PAGE_STILL_SIDE_PIXELS = 1400;
/** An action is usually visible shortly after the speaker starts to describe it. */
const STILL_OFFSET_SEC = 1.5;

/** One JPEG per step, or null where there is none. Steps on the same page share one array instance. */
type StepStills = (Uint8Array | null)[];

/** Prefers a frame that was annotated during the step over a plain video frame. */
async function renderVideoStills(
  files: FileStore,
  item: KnowledgeItem,
  path: string,
  steps: readonly SuggestedStep[],
): Promise<StepStills> {
  const { extractStill, openVideo } = await import('@nearhand/recognition/video');
  const video = await openVideo(path);
  const stills: StepStills = [];
  for (const [index, step] of steps.entries()) {
    const startSec = step.startSec ?? 0;
    const endSec = steps[index + 1]?.startSec ?? Infinity;
    const markedFrame = item.frames.find(
      (frame) => frame.startSec !== null && frame.startSec >= startSec && frame.startSec < endSec,
    );
    const stillSec = Math.min(startSec + STILL_OFFSET_SEC, (startSec + endSec) / 2);
    stills.push(
      markedFrame
        ? await files.read(markedFrame.storageKey)
        : await extractStill(video, stillSec, VIDEO_STILL_SIDE_PIXELS),
    );
  }
  return stills;
}

async function renderDocumentStills(
  item: KnowledgeItem,
  path: string,
  steps: readonly SuggestedStep[],
): Promise<StepStills> {
  const { renderDocxFigures, renderPages } = await import('@nearhand/recognition/documents');
  if (item.format === 'docx')
    return renderDocxFigures(
      path,
      steps.map(({ title }) => title),
      PAGE_STILL_SIDE_PIXELS,
    );
  const pageNumbers = steps.map(({ page }) => page ?? 1);
  const pageImages = await renderPages(path, item.format, pageNumbers, PAGE_STILL_SIDE_PIXELS);
  return pageNumbers.map((pageNumber) => pageImages.get(pageNumber) ?? null);
}

/** `path` is a local copy of the item's file. */
export function renderStepStills(
  files: FileStore,
  item: KnowledgeItem,
  path: string,
  steps: readonly SuggestedStep[],
): Promise<StepStills> {
  return item.format === 'video'
    ? renderVideoStills(files, item, path, steps)
    : renderDocumentStills(item, path, steps);
}
