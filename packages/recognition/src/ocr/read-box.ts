import { runInference, type OcrModels } from './models';
import type { RgbImage, TextBox, TextSpan } from './ocr.types';
import { sampleBox } from './sample-box';

const LINE_HEIGHT = 48;
const MAX_LINE_WIDTH = 3200;
/** The model was trained mostly on Chinese and underestimates spaces, so the threshold is low. */
const MIN_SPACE_SCORE = 0.05;

/** The model merges punctuation and its trailing space into one full-width character, and repeats `°`. */
function normalizeSpacing(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[,:;](?=\p{L})|[.?!](?=\p{Lu}\p{Ll})/gu, '$& ')
    .replace(/°+/g, '°')
    .replace(/\s+/g, ' ')
    .trim();
}

export async function readBox(
  { recogniser: reader, alphabet }: OcrModels,
  image: RgbImage,
  box: TextBox,
): Promise<TextSpan> {
  const width = Math.min(
    MAX_LINE_WIDTH,
    Math.max(16, Math.round((LINE_HEIGHT * 1.15 * box.width) / box.height)),
  );
  const scores = await runInference(reader, sampleBox(image, box, width, LINE_HEIGHT), width, LINE_HEIGHT);

  const spaceIndex = alphabet.length - 1;
  const characterScores: number[] = [];
  let text = '';
  let previous = 0;
  for (let start = 0; start < scores.length; start += alphabet.length) {
    const step = scores.subarray(start, start + alphabet.length);
    let bestIndex = 0;
    for (let index = 1; index < step.length; index++)
      if ((step[index] ?? 0) > (step[bestIndex] ?? 0)) bestIndex = index;

    if (bestIndex === spaceIndex || (bestIndex === 0 && (step[spaceIndex] ?? 0) > MIN_SPACE_SCORE))
      text += ' ';
    else if (bestIndex !== 0 && bestIndex !== previous) {
      text += alphabet[bestIndex];
      characterScores.push(step[bestIndex] ?? 0);
    }
    previous = bestIndex;
  }
  return {
    text: normalizeSpacing(text),
    confidence: characterScores.reduce((sum, value) => sum + value, 0) / Math.max(1, characterScores.length),
    box,
  };
}
