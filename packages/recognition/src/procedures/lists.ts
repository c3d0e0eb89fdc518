import type { Passage } from '@nearhand/shared/knowledge';
import { isWarning, parseListMarker, type ListMarker } from './markers';
import { isImperative, splitSentences } from './sentences';

export interface ListItem {
  passageIndex: number;
  marker: ListMarker;
}

/** The most passages, such as notes and captions, that may separate two items of one list. */
const MAX_ITEM_DISTANCE = 40;

/** Uses the passage's font size where known, and the shape of its text otherwise. */
export function isSectionHeading({ text, isHeading }: Passage): boolean {
  if (isWarning(text)) return false;
  const marker = parseListMarker(text);
  if (isHeading) return marker?.style !== 'step';
  if (text.length > 70 || /[.,;:!?]$/.test(text)) return false;
  if (!marker) return /^[A-Z][A-Z\s&-]{5,}$/.test(text);
  return !marker.isUnambiguous && !isImperative(marker.rest) && !/\d/.test(marker.rest);
}

/** Whether `item` follows the last item of `list` with a number that is greater by `increment`. */
function continuesList(
  list: readonly ListItem[],
  item: ListItem,
  increment: number,
  passages: readonly Passage[],
): boolean {
  const last = list.at(-1);
  if (last?.marker.style !== item.marker.style) return false;
  if (item.passageIndex - last.passageIndex > MAX_ITEM_DISTANCE) return false;
  if (item.marker.number !== null) return last.marker.number === item.marker.number - increment;
  return passages.slice(last.passageIndex + 1, item.passageIndex).every(({ text }) => isWarning(text));
}

function findLists(passages: readonly Passage[]): ListItem[][] {
  const lists: ListItem[][] = [];
  passages.forEach((passage, passageIndex) => {
    const marker = parseListMarker(passage.text);
    if (!marker || (passage.isHeading && isSectionHeading(passage))) return;
    const item = { passageIndex, marker };
    const recentLists = lists.slice(-MAX_ITEM_DISTANCE);
    // An increment of 2 tolerates one number that OCR dropped.
    const list =
      recentLists.findLast((candidate) => continuesList(candidate, item, 1, passages)) ??
      recentLists.findLast((candidate) => continuesList(candidate, item, 2, passages));
    if (list) list.push(item);
    else lists.push([item]);
  });
  return lists;
}

function isActionItem({ marker }: ListItem): boolean {
  const hasDotLeader = /\.{4}/.test(marker.rest);
  const textAfterLabel = marker.rest.replace(/^[^.:]{2,30}:\s/, '');
  const sentences = [marker.rest, ...splitSentences(textAfterLabel)];
  return !hasDotLeader && sentences.some((sentence) => isImperative(sentence) || sentence.endsWith('?'));
}

/** The top-level lists whose items are instructions. Parts lists, tables of contents and sub-steps are excluded. */
export function findActionLists(passages: readonly Passage[]): ListItem[][] {
  const actionLists: ListItem[][] = [];
  for (const list of findLists(passages)) {
    const previousEndIndex = actionLists.at(-1)?.at(-1)?.passageIndex ?? -Infinity;
    const isNested = list.some(
      ({ passageIndex, marker }) =>
        passageIndex <= previousEndIndex ||
        (passageIndex === previousEndIndex + 1 && /letter|bullet/.test(marker.style)),
    );
    const actionCount = list.filter(isActionItem).length;
    if (!isNested && actionCount >= Math.max(2, list.length / 2)) actionLists.push(list);
  }
  return actionLists;
}
