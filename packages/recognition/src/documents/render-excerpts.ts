import { createRequire } from 'node:module';
import { createCanvas, GlobalFonts, type SKRSContext2D } from '@napi-rs/canvas';
import type { Passage } from '@nearhand/shared/knowledge';
import { locateSteps } from './locate-steps';

const WIDTH = 800;
const HEIGHT = 600;
const MARGIN = 40;
const FONT_SIZE = 28;
const LINE_HEIGHT = 42;
const PARAGRAPH_GAP = 12;
/** The number of passages on each side of the step. More than these never fit. */
const CONTEXT_PASSAGE_COUNT = 10;
const COLORS = { paper: '#ffffff', highlight: '#fff1b8', stepText: '#262626', contextText: '#595959' };

const { resolve } = createRequire(import.meta.url);
GlobalFonts.registerFromPath(resolve('dejavu-fonts-ttf/ttf/DejaVuSans.ttf'), 'ExcerptBody');
GlobalFonts.registerFromPath(resolve('dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf'), 'ExcerptHeading');

interface ExcerptLine {
  passage: Passage;
  text: string;
  top: number;
}

function getFont({ isHeading }: Passage): string {
  return `${FONT_SIZE}px ${isHeading ? 'ExcerptHeading' : 'ExcerptBody'}`;
}

function wrapText(context: SKRSContext2D, text: string): string[] {
  const lines: string[] = [];
  for (const word of text.split(' ')) {
    const extendedLine = `${lines.at(-1)} ${word}`;
    const fits = lines.length > 0 && context.measureText(extendedLine).width <= WIDTH - 2 * MARGIN;
    if (fits) lines.splice(-1, 1, extendedLine);
    else lines.push(word);
  }
  return lines;
}

function layOutPassages(context: SKRSContext2D, passages: readonly Passage[]): ExcerptLine[] {
  let lineCount = 0;
  return passages.flatMap((passage, index) => {
    context.font = getFont(passage);
    return wrapText(context, passage.text).map((text) => ({
      passage,
      text,
      top: MARGIN + LINE_HEIGHT * lineCount++ + PARAGRAPH_GAP * index,
    }));
  });
}

function renderExcerpt(passages: readonly Passage[], stepIndex: number): Promise<Uint8Array> {
  const canvas = createCanvas(WIDTH, HEIGHT);
  const context = canvas.getContext('2d');
  context.fillStyle = COLORS.paper;
  context.fillRect(0, 0, WIDTH, HEIGHT);
  context.textBaseline = 'middle';

  const startIndex = Math.max(0, stepIndex - CONTEXT_PASSAGE_COUNT);
  const lines = layOutPassages(context, passages.slice(startIndex, stepIndex + CONTEXT_PASSAGE_COUNT));
  const isStepLine = ({ passage }: ExcerptLine): boolean => passage === passages[stepIndex];
  const stepTop = lines.find(isStepLine)?.top ?? 0;
  const scrollOffset = (lines.find(({ top }) => top >= stepTop - HEIGHT / 3)?.top ?? MARGIN) - MARGIN;
  for (const line of lines) {
    const top = line.top - scrollOffset;
    if (top < MARGIN || top + LINE_HEIGHT > HEIGHT - MARGIN / 2) continue;
    if (isStepLine(line)) {
      context.fillStyle = COLORS.highlight;
      context.fillRect(MARGIN / 2, top, WIDTH - MARGIN, LINE_HEIGHT);
    }
    context.font = getFont(line.passage);
    context.fillStyle = isStepLine(line) ? COLORS.stepText : COLORS.contextText;
    context.fillText(line.text, MARGIN, top + LINE_HEIGHT / 2, WIDTH - 2 * MARGIN);
  }
  return canvas.encode('jpeg', 80);
}

/** For each of `stepTitles`, a JPEG of the text around that step with the step highlighted. */
export async function renderExcerpts(
  passages: readonly Passage[],
  stepTitles: readonly string[],
): Promise<(Uint8Array | null)[]> {
  const passageTexts = passages.map(({ text }) => text);
  const excerpts: (Uint8Array | null)[] = [];
  for (const stepIndex of locateSteps(passageTexts, stepTitles)) {
    excerpts.push(stepIndex < 0 ? null : await renderExcerpt(passages, stepIndex));
  }
  return excerpts;
}
