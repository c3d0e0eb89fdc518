import type { FileFormat } from '@nearhand/shared/knowledge';
import { resizeToJpeg } from './images';

/** Renders `pageNumbers` as JPEGs, by page number. DOCX and text have no fixed layout, so their result is empty. */
export async function renderPages(
  path: string,
  format: FileFormat,
  pageNumbers: readonly number[],
  maxSidePixels: number,
): Promise<Map<number, Uint8Array>> {
  const images = new Map<number, Uint8Array>();
  if (format === 'image') images.set(1, await resizeToJpeg(path, maxSidePixels));
  if (format === 'pdf') {
    const { renderPage, withPdf } = await import('./pdf');
    await withPdf(path, async (pdf) => {
      for (const pageNumber of new Set(pageNumbers)) {
        const page = await pdf.getPage(pageNumber);
        images.set(pageNumber, await renderPage(page, maxSidePixels));
        page.cleanup();
      }
    });
  }
  return images;
}
