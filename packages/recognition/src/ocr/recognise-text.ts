import sharp from 'sharp';
import { findText } from './find-text';
import { groupLines } from './group-lines';
import { ocrModels, type OcrModels } from './models';
import type { Picture, RecognisedText, TextBox, TextSpan } from './ocr.types';
import { readBox } from './read-box';

const MOST_PIXELS = 64_000_000;
const LONGEST_SIDE = 2400;
const MOST_SPANS = 600;
const LEAST_CONFIDENCE = 0.55;

export class UnreadableImageError extends Error {}

async function decode(image: Uint8Array): Promise<Picture> {
  try {
    const { data, info } = await sharp(image, { limitInputPixels: MOST_PIXELS })
      .autoOrient()
      .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .toColourspace('srgb')
      .raw()
      .toBuffer({ resolveWithObject: true });
    return { data, width: info.width, height: info.height };
  } catch (cause) {
    throw new UnreadableImageError('The file is not a picture that can be read', { cause });
  }
}

function reversed(box: TextBox): TextBox {
  return { ...box, angle: box.angle + Math.PI };
}

async function readAll(models: OcrModels, picture: Picture, boxes: TextBox[]): Promise<TextSpan[]> {
  const spans: TextSpan[] = [];
  for (const box of boxes) spans.push(await readBox(models, picture, box));
  return spans;
}

/** Reads the longest few lines both ways up, and the rest in the way that made more sense. */
async function readRightWayUp(models: OcrModels, picture: Picture, boxes: TextBox[]): Promise<TextSpan[]> {
  const longestFirst = [...boxes].sort((a, b) => b.width / b.height - a.width / a.height);
  const [trial, rest] = [longestFirst.slice(0, 5), longestFirst.slice(5, MOST_SPANS)];
  const sense = (spans: TextSpan[]): number =>
    spans.reduce((sum, { text, confidence }) => sum + text.length * confidence ** 4, 0);
  const forwards = await readAll(models, picture, trial);
  const backwards = await readAll(models, picture, trial.map(reversed));
  // Some text, such as 906, reads well both ways. Then the picture stays as it was taken.
  return sense(backwards) > 1.05 * sense(forwards)
    ? [...backwards, ...(await readAll(models, picture, rest.map(reversed)))]
    : [...forwards, ...(await readAll(models, picture, rest))];
}

/** Moves the spans to where they would be had the picture been taken level. */
function levelled(spans: TextSpan[], picture: Picture): RecognisedText {
  const pull = (part: (angle: number) => number): number =>
    spans.reduce((sum, { box }) => sum + box.width * part(box.angle), 0);
  const turn = Math.atan2(pull(Math.sin), pull(Math.cos));
  const [cos, sin] = [Math.cos(turn), Math.sin(turn)];
  const isSideways = Math.abs(sin) > Math.abs(cos);
  const [width, height] = isSideways ? [picture.height, picture.width] : [picture.width, picture.height];

  const upright = spans.map(({ box, ...span }) => {
    const [dx, dy] = [box.x - picture.width / 2, box.y - picture.height / 2];
    const angle = Math.atan2(Math.sin(box.angle - turn), Math.cos(box.angle - turn));
    return {
      ...span,
      box: { ...box, x: width / 2 + dx * cos + dy * sin, y: height / 2 + dy * cos - dx * sin, angle },
    };
  });
  return { lines: groupLines(upright), width, height };
}

/**
 * Reads the Latin text of an encoded picture, whichever way up it was taken.
 * `detail` is the longest side, in pixels, at which text is looked for: a page of small print needs the default.
 */
export async function recogniseText(image: Uint8Array, detail = 1600): Promise<RecognisedText> {
  const picture = await decode(image);
  const models = await ocrModels();
  const spans = await readRightWayUp(models, picture, await findText(models, picture, detail));
  return levelled(
    spans.filter(({ confidence }) => confidence >= LEAST_CONFIDENCE),
    picture,
  );
}
