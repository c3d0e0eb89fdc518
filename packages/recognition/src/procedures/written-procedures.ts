import type { Passage, Procedure } from '@nearhand/shared/knowledge';
import { buildSteps, type SourceStep } from './build-steps';
import { findActionLists, isSectionHeading, type ListItem } from './lists';
import { isWarning, parseListMarker } from './markers';
import { detectDecimalMark } from './quantities';
import { isImperative, splitSentences } from './sentences';

/** A half-open range of passage indexes. */
interface PassageRange {
  start: number;
  end: number;
}

interface Section extends PassageRange {
  title: string | null;
}

interface SourceProcedure {
  title: string | null;
  steps: SourceStep[];
}

const SAFETY_TITLE = /safety|warning|precaution|hazard|before you/i;
const STEP_CONTINUATION = /^(?:if|otherwise|it|they|note|the (?:value|reading|result)|limit|expected)\b/i;
const CAPTION = /^\p{Lu}[^.:!\d]{3,60}$/u;
const SINGLE_WORD = /^\P{L}*\p{L}+\P{L}*$/u;
const MAX_GENERAL_WARNING_COUNT = 8;
const MIN_PROSE_STEP_COUNT = 3;

/** Merges a signal word that has a line of its own ("WARNING") with the passage that follows it. */
function mergeWarnings(passages: readonly Passage[]): Passage[] {
  const result: Passage[] = [];
  for (const passage of passages) {
    const previous = result.at(-1);
    const followsSignalWord = previous && isWarning(previous.text) && SINGLE_WORD.test(previous.text);
    if (followsSignalWord && !parseListMarker(passage.text)?.number) {
      result.splice(-1, 1, {
        ...previous,
        text: `${previous.text.replace(/\P{L}+$/u, '')}: ${passage.text}`,
      });
    } else result.push(passage);
  }
  return result;
}

function splitSections(passages: readonly Passage[]): Section[] {
  let section: Section = { title: null, start: 0, end: passages.length };
  const sections = [section];
  passages.forEach((passage, index) => {
    if (!isSectionHeading(passage)) return;
    section.end = index;
    section = {
      title: passage.text.replace(/^[\d.\s]+(?=\p{L})/u, ''),
      start: index + 1,
      end: passages.length,
    };
    sections.push(section);
  });
  return sections;
}

function listWarnings(passages: readonly Passage[]): string[] {
  return passages.map(({ text }) => text).filter(isWarning);
}

/** The leading `texts` that continue the last step of a list, as opposed to unrelated text after the list. */
function takeContinuation(texts: readonly string[]): string[] {
  const endIndex = texts.findIndex((text) => !STEP_CONTINUATION.test(text) && !parseListMarker(text));
  return texts.slice(0, endIndex < 0 ? undefined : endIndex);
}

/** A warning belongs to the step after it. Any other text between two steps belongs to the step before it. */
function toSourceSteps(
  passages: readonly Passage[],
  list: readonly ListItem[],
  range: PassageRange,
): SourceStep[] {
  return list.map(({ passageIndex, marker }, index) => {
    const nextItem = list[index + 1];
    const preceding = passages.slice(list[index - 1]?.passageIndex ?? range.start, passageIndex);
    const following = passages.slice(passageIndex + 1, nextItem?.passageIndex ?? range.end);
    const details = following
      .filter((passage) => !isWarning(passage.text) && !isSectionHeading(passage))
      .map(({ text }) => text);
    const ownsAllDetails = nextItem !== undefined || passages[passageIndex]?.isHeading;
    return {
      label: marker.label || String(index + 1),
      paragraphs: [marker.rest, ...(ownsAllDetails ? details : takeContinuation(details))],
      warnings: listWarnings(nextItem ? preceding : [...preceding, ...following]),
      page: passages[passageIndex]?.page ?? null,
      startSec: null,
    };
  });
}

function findListProcedures(passages: readonly Passage[], sections: readonly Section[]): SourceProcedure[] {
  const findSection = (index: number): Section | undefined =>
    sections.findLast(({ start }) => start <= index);
  return findActionLists(passages).map((list, index, lists) => {
    const firstIndex = list[0]?.passageIndex ?? 0;
    const lastIndex = list.at(-1)?.passageIndex ?? 0;
    const section = findSection(firstIndex);
    const start = Math.max(section?.start ?? 0, lists[index - 1]?.at(-1)?.passageIndex ?? 0);
    const end = Math.min(
      findSection(lastIndex)?.end ?? Infinity,
      lists[index + 1]?.[0]?.passageIndex ?? Infinity,
    );
    const caption = passages
      .slice(start, firstIndex)
      .findLast(({ text }) => CAPTION.test(text) && !isWarning(text));
    return {
      title: section?.title ?? caption?.text ?? null,
      steps: toSourceSteps(passages, list, { start, end }),
    };
  });
}

/** For a procedure written as prose, each imperative sentence starts a step. */
function findProseProcedure(passages: readonly Passage[], { title, start, end }: Section): SourceProcedure[] {
  const steps: SourceStep[] = [];
  const pendingWarnings: string[] = [];
  for (const { text, page } of passages.slice(start, end)) {
    if (isWarning(text)) {
      pendingWarnings.push(text);
      continue;
    }
    for (const sentence of splitSentences(parseListMarker(text)?.rest ?? text)) {
      if (isImperative(sentence) && !STEP_CONTINUATION.test(sentence)) {
        const label = String(steps.length + 1);
        steps.push({
          label,
          paragraphs: [sentence],
          warnings: pendingWarnings.splice(0),
          page,
          startSec: null,
        });
      } else steps.at(-1)?.paragraphs.push(sentence);
    }
  }
  steps.at(-1)?.warnings.push(...pendingWarnings);
  return steps.length >= MIN_PROSE_STEP_COUNT ? [{ title, steps }] : [];
}

/** The unassigned warnings that apply to every procedure: those of safety sections, or all if there is one procedure. */
function findGeneralWarnings(
  passages: readonly Passage[],
  sections: readonly Section[],
  procedures: readonly SourceProcedure[],
): string[] {
  const assignedWarnings = new Set(
    procedures.flatMap(({ steps }) => steps.flatMap(({ warnings }) => warnings)),
  );
  const warnings = sections
    .filter(({ title }) => procedures.length === 1 || title === null || SAFETY_TITLE.test(title))
    .flatMap(({ start, end }) => listWarnings(passages.slice(start, end)))
    .filter((warning) => !assignedWarnings.has(warning));
  return [...new Set(warnings)].slice(0, MAX_GENERAL_WARNING_COUNT);
}

function scoreProcedure({ title, steps }: Procedure): number {
  const inputCount = steps.filter(({ input }) => input.kind !== 'none').length;
  const isSafetyChecklist = SAFETY_TITLE.test(title ?? '') && inputCount === 0;
  return (steps.length + 2 * inputCount) * (isSafetyChecklist ? 0.25 : 1);
}

/** Extracts the procedures of a manual, those with the most steps and inputs first. */
export function extractWrittenProcedures(sourcePassages: readonly Passage[]): Procedure[] {
  const passages = mergeWarnings(sourcePassages);
  const sections = splitSections(passages);
  const listProcedures = findListProcedures(passages, sections);
  const procedures =
    listProcedures.length > 0
      ? listProcedures
      : sections.flatMap((section) => findProseProcedure(passages, section));

  const generalWarnings = findGeneralWarnings(passages, sections, procedures);
  for (const { steps } of procedures) steps[0]?.warnings.push(...generalWarnings);

  const mark = detectDecimalMark(passages.map(({ text }) => text).join('\n'));
  return procedures
    .map(({ title, steps }) => ({ title, steps: buildSteps(steps, mark) }))
    .sort((a, b) => scoreProcedure(b) - scoreProcedure(a));
}
