import { readFile } from 'node:fs/promises';
import { getNodeText, parseDocumentTree, type WordNode } from './docx-tree';
import { resizeToJpeg } from './images';
import { locateSteps } from './locate-steps';

/** A figure belongs to a step if it is at most this many paragraphs after it. */
const MAX_FIGURE_DISTANCE = 3;

function findDescendants(nodes: readonly WordNode[], types: string[]): WordNode[] {
  return nodes.flatMap((node) =>
    types.includes(node.type) ? [node] : findDescendants(node.children ?? [], types),
  );
}

/** Returns null for a vector, linked or corrupt image, since a step is still useful without its figure. */
async function renderFigure(image: WordNode | undefined, maxSidePixels: number): Promise<Uint8Array | null> {
  try {
    return image?.readAsBuffer ? await resizeToJpeg(await image.readAsBuffer(), maxSidePixels) : null;
  } catch {
    return null;
  }
}

/** For each of `stepTitles`, a JPEG of the figure that follows that step in the DOCX file, or null. */
export async function renderDocxFigures(
  path: string,
  stepTitles: readonly string[],
  maxSidePixels: number,
): Promise<(Uint8Array | null)[]> {
  // mammoth lifts a legacy (VML) image out of its paragraph.
  const paragraphs = findDescendants(await parseDocumentTree(await readFile(path)), ['paragraph', 'image']);
  const stepIndexes = locateSteps(paragraphs.map(getNodeText), stepTitles);
  const figures: (Uint8Array | null)[] = [];
  for (const [stepIndex, startIndex] of stepIndexes.entries()) {
    const endIndex = Math.min(stepIndexes[stepIndex + 1] ?? Infinity, startIndex + MAX_FIGURE_DISTANCE + 1);
    const [image] = startIndex < 0 ? [] : findDescendants(paragraphs.slice(startIndex, endIndex), ['image']);
    figures.push(await renderFigure(image, maxSidePixels));
  }
  return figures;
}
