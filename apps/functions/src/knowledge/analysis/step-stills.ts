import type { KnowledgeItem, Passage, SuggestedStep } from '@nearhand/shared/knowledge';
import type { FileStore } from '@nearhand/shared/offline';

const VIDEO_STILL_SIDE_PIXELS = 960;
const PAGE_STILL_SIDE_PIXELS = 1400;
/** An action is usually visible shortly after the speaker starts to describe it. */
const STILL_OFFSET_SEC = 1.5;

/** One JPEG per step, or null where there is none. Steps on the same page share one array instance. */
type StepStills = (Uint8Array | null)[];

export interface StillSource {
  files: FileStore;
  item: KnowledgeItem;
  passages: readonly Passage[];
  /** A local copy of the item's file. */
  path: string;
}

/** Prefers a frame that was annotated during the step over a plain video frame. */
async function renderVideoStills(
  { files, item, path }: StillSource,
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

/** Text and DOCX have no fixed pages. A step shows the figure that follows it, or else its passage in context. */
async function renderTextStills(
  { item, passages, path }: StillSource,
  steps: readonly SuggestedStep[],
): Promise<StepStills> {
  const { renderDocxFigures, renderExcerpts } = await import('@nearhand/recognition/documents');
  const titles = steps.map(({ title }) => title);
  const pageNumbers = new Set(steps.map(({ page }) => page));
  const figures = item.format === 'docx' ? await renderDocxFigures(path, titles, PAGE_STILL_SIDE_PIXELS) : [];
  const excerpts = await renderExcerpts(
    passages.filter(({ page }) => pageNumbers.has(page)),
    titles,
  );
  return excerpts.map((excerpt, index) => figures[index] ?? excerpt);
}

async function renderPageStills(
  { item, path }: StillSource,
  steps: readonly SuggestedStep[],
): Promise<StepStills> {
  const { renderPages } = await import('@nearhand/recognition/documents');
  const pageNumbers = steps.map(({ page }) => page ?? 1);
  const pageImages = await renderPages(path, item.format, pageNumbers, PAGE_STILL_SIDE_PIXELS);
  return pageNumbers.map((pageNumber) => pageImages.get(pageNumber) ?? null);
}

export function renderStepStills(source: StillSource, steps: readonly SuggestedStep[]): Promise<StepStills> {
  switch (source.item.format) {
    case 'video':
      return renderVideoStills(source, steps);
    case 'docx':
    case 'text':
      return renderTextStills(source, steps);
    case 'pdf':
    case 'image':
      return renderPageStills(source, steps);
  }
}
