import sharp from 'sharp';
import { detectText } from './detect-text';
import { groupLines } from './group-lines';
import { getOcrModels, type OcrModels } from './models';
import type { RgbImage, RecognisedText, TextBox, TextSpan } from './ocr.types';
import { readBox } from './read-box';

const MAX_INPUT_PIXELS = 64_000_000;
const MAX_IMAGE_SIDE = 2400;
const MAX_SPAN_COUNT = 600;
const MIN_CONFIDENCE = 0.55;

export class UnreadableImageError extends Error {}

async function decodeImage(encodedImage: Uint8Array): Promise<RgbImage> {
  try {
    const { data, info } = await sharp(encodedImage, { limitInputPixels: MAX_INPUT_PIXELS })
      .autoOrient()
      .resize(MAX_IMAGE_SIDE, MAX_IMAGE_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .toColourspace('srgb')
      .raw()
      .toBuffer({ resolveWithObject: true });
    return { data, width: info.width, height: info.height };
  } catch (cause) {
    throw new UnreadableImageError('encodedImage is not a decodable image', { cause });
  }
}

function reverseBox(box: TextBox): TextBox {
  return { ...box, angle: box.angle + Math.PI };
}

async function readBoxes(models: OcrModels, image: RgbImage, boxes: TextBox[]): Promise<TextSpan[]> {
  const spans: TextSpan[] = [];
  for (const box of boxes) spans.push(await readBox(models, image, box));
  return spans;
}

/** Reads the longest boxes at 0° and 180°, and the rest in the orientation that scored higher. */
async function readInBestOrientation(
  models: OcrModels,
  image: RgbImage,
  boxes: TextBox[],
): Promise<TextSpan[]> {
  const longestFirst = [...boxes].sort((a, b) => b.width / b.height - a.width / a.height);
  const [sampleBoxes, rest] = [longestFirst.slice(0, 5), longestFirst.slice(5, MAX_SPAN_COUNT)];
  const scoreSpans = (spans: TextSpan[]): number =>
    spans.reduce((sum, { text, confidence }) => sum + text.length * confidence ** 4, 0);
  const forwards = await readBoxes(models, image, sampleBoxes);
  const backwards = await readBoxes(models, image, sampleBoxes.map(reverseBox));
  // Some text, such as 906, scores well in both orientations, so a near tie keeps the original.
  return scoreSpans(backwards) > 1.05 * scoreSpans(forwards)
    ? [...backwards, ...(await readBoxes(models, image, rest.map(reverseBox)))]
    : [...forwards, ...(await readBoxes(models, image, rest))];
}

/** Rotates the span coordinates so that the text is horizontal. */
function deskewSpans(spans: TextSpan[], image: RgbImage): RecognisedText {
  const sumWeighted = (component: (angle: number) => number): number =>
    spans.reduce((sum, { box }) => sum + box.width * component(box.angle), 0);
  const rotation = Math.atan2(sumWeighted(Math.sin), sumWeighted(Math.cos));
  const [cos, sin] = [Math.cos(rotation), Math.sin(rotation)];
  const isSideways = Math.abs(sin) > Math.abs(cos);
  const [width, height] = isSideways ? [image.height, image.width] : [image.width, image.height];

  const upright = spans.map(({ box, ...span }) => {
    const [dx, dy] = [box.x - image.width / 2, box.y - image.height / 2];
    const angle = Math.atan2(Math.sin(box.angle - rotation), Math.cos(box.angle - rotation));
    return {
      ...span,
      box: { ...box, x: width / 2 + dx * cos + dy * sin, y: height / 2 + dy * cos - dx * sin, angle },
    };
  });
  return { lines: groupLines(upright), width, height };
}

/**
 * Reads the Latin text of `encodedImage` in any orientation.
 * `detectionMaxSide` is the detector's resolution in pixels. A page of small print needs the default.
 */
export async function recogniseText(
  encodedImage: Uint8Array,
  detectionMaxSide = 1600,
): Promise<RecognisedText> {
  const image = await decodeImage(encodedImage);
  const models = await getOcrModels();
  const spans = await readInBestOrientation(models, image, await detectText(models, image, detectionMaxSide));
  return deskewSpans(
    spans.filter(({ confidence }) => confidence >= MIN_CONFIDENCE),
    image,
  );
}
