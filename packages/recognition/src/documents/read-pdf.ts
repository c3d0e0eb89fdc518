import { KNOWLEDGE_LIMITS, UnreadableFileError } from '@nearhand/shared/knowledge';
import { OPS, type PDFDocumentProxy, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { PageLayout } from './layout.types';
import { readTextLayer, renderPage, withPdf } from './pdf';

/** Scanners often stamp a date or page number as text on a page that is otherwise an image. */
const MIN_TEXT_LAYER_LENGTH = 80;
/** Text converted to outlines produces at least this many drawing operators. */
const MIN_OUTLINE_OPERATOR_COUNT = 200;
const OCR_SIDE_PIXELS = 2200;
const IMAGE_OPERATORS = [OPS.paintImageXObject, OPS.paintInlineImageXObject, OPS.paintImageMaskXObject];

function countCharacters({ spans }: PageLayout): number {
  return spans.reduce((sum, { text }) => sum + text.replace(/[^\p{L}\p{N}]/gu, '').length, 0);
}

async function needsOcr(page: PDFPageProxy, textLayer: PageLayout): Promise<boolean> {
  if (countCharacters(textLayer) >= MIN_TEXT_LAYER_LENGTH) return false;
  const { fnArray: operators } = await page.getOperatorList();
  return (
    operators.length > MIN_OUTLINE_OPERATOR_COUNT ||
    operators.some((operator) => IMAGE_OPERATORS.includes(operator))
  );
}

/** Runs OCR on the page of `textLayer`. Returns `textLayer` unless OCR finds clearly more text. */
async function recognizePage(pdf: PDFDocumentProxy, textLayer: PageLayout): Promise<PageLayout> {
  const { readScan } = await import('./read-scan');
  const page = await pdf.getPage(textLayer.pageNumber);
  const { layout } = await readScan(await renderPage(page, OCR_SIDE_PIXELS), textLayer.pageNumber);
  page.cleanup();
  return countCharacters(layout) > 1.2 * countCharacters(textLayer) ? layout : textLayer;
}

/** Reads every text layer first, so that limits are enforced before OCR starts on the pages without one. */
export function readPdf(path: string, onProgress: (fraction: number) => void): Promise<PageLayout[]> {
  return withPdf(path, async (pdf) => {
    if (pdf.numPages > KNOWLEDGE_LIMITS.pageCount) throw new UnreadableFileError('tooManyPages');
    const layouts: PageLayout[] = [];
    const ocrQueue: PageLayout[] = [];
    let characterCount = 0;
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
      const page = await pdf.getPage(pageNumber).catch((cause: unknown) => {
        throw new UnreadableFileError('damaged', { cause });
      });
      const textLayer = await readTextLayer(page);
      characterCount += countCharacters(textLayer);
      if (characterCount > KNOWLEDGE_LIMITS.characterCount) throw new UnreadableFileError('tooMuchText');
      if (await needsOcr(page, textLayer)) ocrQueue.push(textLayer);
      else layouts.push(textLayer);
      if (ocrQueue.length > KNOWLEDGE_LIMITS.scannedPageCount) throw new UnreadableFileError('tooManyScans');
      page.cleanup();
      onProgress(layouts.length / pdf.numPages);
    }

    for (const textLayer of ocrQueue) {
      layouts.push(await recognizePage(pdf, textLayer));
      onProgress(layouts.length / pdf.numPages);
    }
    return layouts.sort((a, b) => a.pageNumber - b.pageNumber);
  });
}
