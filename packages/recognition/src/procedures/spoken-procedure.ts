import type { ChapterDetails, Passage, Procedure } from '@nearhand/shared/knowledge';
import { buildSteps, type SourceStep } from './build-steps';
import { isWarning } from './markers';
import { isImperative, splitSentences, stripLeadIn } from './sentences';

type ChapterStart = Pick<ChapterDetails, 'startSec' | 'title'>;

const SPOKEN_WARNING =
  /^(?:never|do not|don't|always|be careful|careful|watch out|warning|caution|danger)\b/i;
const SPOKEN_LABEL = /^(?:(?:ok(?:ay)?|now|so|and)[\s,]+)*step (\d+)\b/i;

function extractChapterSteps(
  chapter: ChapterStart,
  lines: readonly Passage[],
  isNumbered: boolean,
): SourceStep[] {
  const steps: SourceStep[] = [];
  const preamble: SourceStep = {
    label: null,
    paragraphs: [],
    warnings: [],
    page: null,
    startSec: chapter.startSec,
  };
  let label: string | null = null;
  for (const { text, startSec } of lines) {
    for (const sentence of splitSentences(text)) {
      label = SPOKEN_LABEL.exec(sentence)?.[1] ?? label;
      const statement = stripLeadIn(sentence);
      if (!statement) continue;
      const currentStep = steps.at(-1) ?? preamble;
      const isInstruction = isImperative(statement) && !/^if\b/i.test(statement);
      // When the speaker numbers the steps, only a spoken label starts one.
      const startsStep = label !== null || (isInstruction && (!isNumbered || steps.length === 0));
      if (SPOKEN_WARNING.test(statement) || isWarning(statement)) currentStep.warnings.push(statement);
      else if (!startsStep) currentStep.paragraphs.push(sentence);
      else {
        steps.push({ label, paragraphs: [statement], warnings: [], page: null, startSec });
        label = null;
      }
    }
  }
  const [firstStep] = steps;
  if (!firstStep) return [{ ...preamble, paragraphs: [chapter.title, ...preamble.paragraphs] }];
  firstStep.paragraphs.push(...preamble.paragraphs);
  firstStep.warnings.unshift(...preamble.warnings);
  return steps;
}

/** Each spoken instruction becomes a step. A chapter without one, as in a silent video, becomes one step. */
export function extractSpokenProcedure(
  transcript: readonly Passage[],
  chapters: readonly ChapterStart[],
): Procedure {
  const isNumbered = transcript.filter(({ text }) => SPOKEN_LABEL.test(text)).length > 1;
  const sections = isNumbered || chapters.length === 0 ? [{ startSec: 0, title: '' }] : chapters;
  const steps = sections.flatMap((section, index) => {
    const startSec = index === 0 ? 0 : section.startSec;
    const endSec = sections[index + 1]?.startSec ?? Infinity;
    const lines = transcript.filter(
      (line) => (line.startSec ?? 0) >= startSec && (line.startSec ?? 0) < endSec,
    );
    return extractChapterSteps(section, lines, isNumbered);
  });
  return { title: null, steps: buildSteps(steps, '.') };
}
