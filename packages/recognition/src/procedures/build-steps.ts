import {
  formatCondition,
  INSTRUCTION_LIMITS,
  NO_INPUT,
  type DecimalMark,
  type StepInput,
} from '@nearhand/shared/instructions';
import type { SourceLocation, SuggestedStep } from '@nearhand/shared/knowledge';
import { findJumps, parseNumericCondition } from './jumps';
import { findBounds, findLimit, type Limit } from './limits';
import { isWarning } from './markers';
import { UNIT, parseUnit } from './quantities';
import { splitSentences, truncateAtWord, truncateToTitle } from './sentences';
import { normalizeTypography } from './typography';

/** The unparsed text of a step. */
export interface SourceStep extends SourceLocation {
  /** The label that "go to step …" refers to. */
  label: string | null;
  paragraphs: string[];
  warnings: string[];
}

const MAX_TITLE_LENGTH = 110;
const MEASUREMENT_REQUEST =
  /\bmeasure\b|\b(?:record|read|note|log|enter|write down)\b.{0,40}\b(?:temperature|pressure|voltage|current|speed|flow|vibration|resistance|thickness|clearance|gap|reading)\b/i;
const PHOTO_REQUEST =
  /\b(?:take|capture|attach|add)\b.{0,20}(?:photo|picture)|^photograph\b|\band photograph\b/i;
const STATED_UNIT = new RegExp(String.raw`(?:\bin |\()(${UNIT})(?:[).,]|$)`, 'iu');
const TIME_UNITS = ['ms', 's', 'min', 'h'];

const YES_OR_NO = /^(?:(?<yes>yes|so|it is|ok)|no|not|it is not)$/i;

/** The input and branches of a step while its jumps are being applied. */
interface StepLogic extends Pick<SuggestedStep, 'input' | 'branches'> {
  /** Tells the technician what a generated yes/no input asks. */
  question: string;
}

function findStepLimit(sentences: readonly string[], mark: DecimalMark | null): Limit | null {
  const limits = sentences.flatMap((sentence) => findLimit(sentence, mark) ?? []);
  // "Wait at least 5 minutes" is not a measurement, so a time limit counts only when one is requested.
  const physicalLimit = limits.find(({ unit }) => unit && !TIME_UNITS.includes(unit));
  const isMeasurement = sentences.some((sentence) => MEASUREMENT_REQUEST.test(sentence));
  return physicalLimit ?? (isMeasurement ? (limits[0] ?? null) : null);
}

function inferInput(sentences: readonly string[], limit: Limit | null, mark: DecimalMark | null): StepInput {
  if (limit) return { kind: 'number', unit: limit.unit, min: limit.min, max: limit.max };
  const text = sentences.join(' ');
  if (MEASUREMENT_REQUEST.test(text)) {
    const unit = parseUnit(STATED_UNIT.exec(text)?.[1]) ?? findBounds(text, mark)[0]?.unit ?? null;
    return { ...NO_INPUT, kind: 'number', unit };
  }
  if (sentences.some((sentence) => PHOTO_REQUEST.test(sentence))) return { ...NO_INPUT, kind: 'photo' };
  return sentences[0]?.endsWith('?') ? { ...NO_INPUT, kind: 'yesno' } : NO_INPUT;
}

/** Adds the branch "if `clause`, go to `goto`". Returns `logic` unchanged if the step's one input cannot decide it. */
function addBranch(
  logic: StepLogic,
  clause: string,
  goto: number | null,
  limit: Limit | null,
  mark: DecimalMark | null,
): StepLogic {
  const { input, branches } = logic;
  const reply = YES_OR_NO.exec(clause);
  const isAffirmative = !reply || Boolean(reply.groups?.yes);
  // After a stated limit, "if so" and "if not" refer to that limit.
  const limitClause = isAffirmative ? 'within limits' : 'not within limits';
  const numeric = parseNumericCondition(reply ? limitClause : clause, limit, mark);

  if (numeric) {
    const hasOtherUnit = input.unit !== null && numeric.unit !== null && input.unit !== numeric.unit;
    if (hasOtherUnit || (input.kind === 'yesno' && branches.length > 0)) return logic;
    return {
      ...logic,
      input: { ...input, kind: 'number', unit: input.unit ?? numeric.unit },
      branches: [...branches, { condition: formatCondition(numeric.condition), goto }],
    };
  }
  if (input.kind === 'number' || (!reply && branches.length > 0)) return logic;
  return {
    input: { ...NO_INPUT, kind: 'yesno' },
    branches: [
      ...branches,
      { condition: formatCondition([[{ operator: '=', value: isAffirmative }]]), goto },
    ],
    question: reply ? logic.question : `Answer Yes if ${clause}.`,
  };
}

function buildStepText(source: SourceStep, question: string): Pick<SuggestedStep, 'title' | 'body'> {
  const [firstParagraph = '', ...otherParagraphs] = source.paragraphs;
  const [firstSentence = '', ...otherSentences] = splitSentences(firstParagraph);
  const isTitleTruncated = firstSentence.length > MAX_TITLE_LENGTH;
  const remainder = isTitleTruncated ? firstParagraph : otherSentences.join(' ');
  const body = [...source.warnings, remainder, ...otherParagraphs, question].filter(Boolean).join('\n');
  return {
    title: truncateToTitle(firstSentence, MAX_TITLE_LENGTH),
    body: truncateAtWord(body, INSTRUCTION_LIMITS.bodyLength),
  };
}

function buildStep(
  source: SourceStep,
  index: number,
  sources: readonly SourceStep[],
  mark: DecimalMark | null,
): SuggestedStep {
  // An author's corrections have not been normalised by the importer.
  const sentences = source.paragraphs
    .map(normalizeTypography)
    .flatMap(splitSentences)
    .filter((sentence) => !isWarning(sentence));
  const limit = findStepLimit(sentences, mark);
  let logic: StepLogic = { input: inferInput(sentences, limit, mark), branches: [], question: '' };
  let next = index + 1 < sources.length ? index + 2 : null;

  for (const { clause, target } of sentences.flatMap(findJumps)) {
    const targetIndex = sources.findIndex(({ label }) => label === target);
    // A jump out of this procedure remains in the body text for the author to resolve.
    if (target !== null && targetIndex < 0) continue;
    const goto = target === null ? null : targetIndex + 1;
    const isElse = clause === null || (/^not$/i.test(clause) && logic.branches.length > 0);
    if (isElse) next = goto;
    else logic = addBranch(logic, clause, goto, limit, mark);
  }

  return {
    ...buildStepText(source, logic.question),
    input: logic.input,
    branches: logic.branches.slice(0, INSTRUCTION_LIMITS.rulesPerStep),
    next,
    page: source.page,
    startSec: source.startSec,
  };
}

/** Derives each step's title, input, limits and branches. Every value is parsed from the step's own text. */
export function buildSteps(sources: readonly SourceStep[], mark: DecimalMark | null): SuggestedStep[] {
  const includedSources = sources.slice(0, INSTRUCTION_LIMITS.steps);
  return includedSources.map((source, index) => buildStep(source, index, includedSources, mark));
}
