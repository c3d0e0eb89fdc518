import { UnreadableFileError, type ExtractedField, type FieldName } from '@nearhand/shared/knowledge';
import { parseNameplate, recogniseText, UnreadableImageError, type TextLine } from '../ocr';
import type { PageLayout } from './layout.types';

/** Corrects the model's systematic errors: CJK forms of symbols, l for I, O for 0, and lost spaces after punctuation. */
function correctOcrText(text: string): string {
  return text
    .replace(/[\uff01-\uff5e℃℉]/g, (symbol) => symbol.normalize('NFKC'))
    .replace(/[士土]/g, '±')
    .replace(/\bl(?=[fnst]\b|ts\b|(?:n|so|te|mp|de|dl)[a-z]+\b)/g, 'I')
    .replace(/(?<![\w-])(?:[Oo](?=\.\d)|\d+[Oo]+\d*(?![\w-]))/g, (digits) => digits.replace(/o/gi, '0'))
    .replace(/(?<=\p{Ll}{2}[.:]|^\d{1,3}\.|[A-Z]{4}:)(?=\p{Lu})|(?<=\p{L},)(?=\p{L})/gu, ' ');
}

function extractNameplateFields(lines: readonly TextLine[], page: number): ExtractedField[] {
  const { tag, fields } = parseNameplate(lines);
  const { manufacturer: maker, ...ratings } = fields;
  const entries = Object.entries({ tag, maker, ...ratings }) as [FieldName, string | null | undefined][];
  return entries.flatMap(([name, value]) =>
    value ? [{ name, label: null, value, page, startSec: null }] : [],
  );
}

/** Runs OCR on `image`, and also parses the result as a nameplate. */
export async function readScan(
  image: Uint8Array,
  pageNumber: number,
): Promise<{ layout: PageLayout; nameplateFields: ExtractedField[] }> {
  const { lines, height } = await recogniseText(image).catch((cause: unknown) => {
    throw cause instanceof UnreadableImageError ? new UnreadableFileError('damaged', { cause }) : cause;
  });
  const spans = lines
    .flatMap((line) => line.spans)
    .map(({ text, box }) => ({
      // Adjacent boxes can touch, so each span ends with a space.
      text: `${correctOcrText(text)} `,
      left: box.x - box.width / 2,
      right: box.x + box.width / 2,
      middle: box.y,
      size: box.height,
    }));
  return {
    layout: { pageNumber, height, isScanned: true, spans },
    nameplateFields: extractNameplateFields(lines, pageNumber),
  };
}
