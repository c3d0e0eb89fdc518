import { infer, type OcrModels } from './models';
import type { Picture, TextBox, TextSpan } from './ocr.types';
import { sampleBox } from './sample-box';

const LINE_HEIGHT = 48;
const WIDEST_LINE = 3200;
/** The model learnt mostly from Chinese and underrates spaces, so a faint one in a gap counts. */
const FAINT_SPACE = 0.05;

/** The model takes a stop and the space after it for one wide Chinese stop, and sees a small sign twice. */
function spaced(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[,:;](?=\p{L})|[.?!](?=\p{Lu}\p{Ll})/gu, '$& ')
    .replace(/°+/g, '°')
    .replace(/\s+/g, ' ')
    .trim();
}

export async function readBox(
  { reader, alphabet }: OcrModels,
  picture: Picture,
  box: TextBox,
): Promise<TextSpan> {
  const width = Math.min(
    WIDEST_LINE,
    Math.max(16, Math.round((LINE_HEIGHT * 1.15 * box.width) / box.height)),
  );
  const scores = await infer(reader, sampleBox(picture, box, width, LINE_HEIGHT), width, LINE_HEIGHT);

  const space = alphabet.length - 1;
  const certainties: number[] = [];
  let text = '';
  let previous = 0;
  for (let start = 0; start < scores.length; start += alphabet.length) {
    const step = scores.subarray(start, start + alphabet.length);
    let best = 0;
    for (let index = 1; index < step.length; index++)
      if ((step[index] ?? 0) > (step[best] ?? 0)) best = index;

    if (best === space || (best === 0 && (step[space] ?? 0) > FAINT_SPACE)) text += ' ';
    else if (best !== 0 && best !== previous) {
      text += alphabet[best];
      certainties.push(step[best] ?? 0);
    }
    previous = best;
  }
  return {
    text: spaced(text),
    confidence: certainties.reduce((sum, value) => sum + value, 0) / Math.max(1, certainties.length),
    box,
  };
}
