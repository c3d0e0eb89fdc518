import type { ContentWord } from './content-words';
import type { TimedText } from './transcript.types';

export interface AnalyzedLine extends TimedText {
  words: ContentWord[];
}

/** Contributions to the log odds that a line starts a topic. */
const LOG_ODDS = {
  prior: -2.2,
  strongCue: 3.2,
  weakCue: 1.2,
  continuationCue: -2,
  cut: 5,
  pause: 0.5,
  singleLineTopic: -3,
};
/** The Dirichlet prior of a topic's word distribution: its vocabulary size and its concentration. */
const VOCABULARY_SIZE = 60;
const CONCENTRATION = 4;
const NON_NOUN_WEIGHT = 0.4;
const MAX_TOPIC_LINE_COUNT = 120;
const SHORT_TOPIC_PENALTY = 20;

const FILLERS = String.raw`^(?:(?:ok(?:ay)?|all right|alright|right|good|so|and|well)\b[\s,.]*)*`;
const STRONG_CUES = [
  new RegExp(
    String.raw`${FILLERS}(?:next|now|finally|lastly|second(?:ly)?|third(?:ly)?|after that|to finish|step \w+|(?:it is |it's )?time (?:to|for))\b`,
    'i',
  ),
  /\b(?:mov(?:e|ing) on|(?:next|last|final|second|third) (?:job|step|task|thing|part)|that(?:'s| is) done)\b/i,
  /^(?:\w+ ){0,2}(?:last|next)\b/i,
];
const WEAK_CUE = /^(?:then|ok(?:ay)?|all right|alright|let's|let us|once|when you|after|finish)\b/i;
const CONTINUATION_CUE =
  /^(?:it|its|it's|they|this one|this is|that|these|those|there|if|but|because|otherwise|never|do not|don't|make sure|be careful|wait|keep|let the)\b/i;

function scoreCuePhrase(text: string): number {
  if (STRONG_CUES.some((cue) => cue.test(text))) return LOG_ODDS.strongCue;
  if (WEAK_CUE.test(text)) return LOG_ODDS.weakCue;
  return CONTINUATION_CUE.test(text) ? LOG_ODDS.continuationCue : 0;
}

/** 1 for a cut just before the line, 1/3 for a cut earlier in the preceding pause, and 0 otherwise. */
function scoreCutProximity(cutTimes: readonly number[], startSec: number, pauseSec: number): number {
  const delays = cutTimes
    .map((cutSec) => startSec - cutSec)
    .filter((delay) => delay > -1 && delay < pauseSec + 0.5);
  if (delays.length === 0) return 0;
  return Math.min(...delays) < 2.5 ? 1 : 1 / 3;
}

/** For each line, the log odds from cue phrases, cuts and pauses that a topic starts there. */
function scoreBoundaries(lines: readonly AnalyzedLine[], cutTimes: readonly number[]): number[] {
  const pauses = lines.map((line, index) =>
    Math.max(0, line.startSec - (lines[index - 1]?.endSec ?? line.startSec)),
  );
  const medianPauseSec = pauses.toSorted((a, b) => a - b)[Math.floor(pauses.length / 2)] ?? 0;
  // In a heavily edited video nearly every sentence has a cut, so cuts are discounted.
  const cutReliability = Math.min(1, Math.max(0.1, 1.8 - (2 * cutTimes.length) / lines.length));
  return lines.map(({ text, startSec }, index) => {
    const pauseSec = pauses[index] ?? 0;
    const cutScore = LOG_ODDS.cut * cutReliability * scoreCutProximity(cutTimes, startSec, pauseSec);
    // Speakers also pause while they work, so the contribution of a pause is bounded.
    const pauseScore = LOG_ODDS.pause * Math.tanh(Math.log((pauseSec + 0.3) / (medianPauseSec + 0.3)));
    return LOG_ODDS.prior + cutScore + pauseScore + scoreCuePhrase(text);
  });
}

/** Returns a function that gives the log likelihood of `words` given all the words passed to it before. */
function createTopicModel(): (words: readonly ContentWord[]) => number {
  const countsByStem = new Map<string, number>();
  let totalCount = 0;
  return (words) => {
    let logLikelihood = 0;
    for (const { stem, isNoun } of words) {
      const weight = isNoun ? 1 : NON_NOUN_WEIGHT;
      const count = countsByStem.get(stem) ?? 0;
      logLikelihood +=
        weight * Math.log((count + CONCENTRATION / VOCABULARY_SIZE) / (totalCount + CONCENTRATION));
      countsByStem.set(stem, count + weight);
      totalCount += weight;
    }
    return logLikelihood;
  };
}

/**
 * The index of the first line of each topic. Bayesian lexical-cohesion segmentation: dynamic programming finds the
 * segmentation that maximises the word likelihood of the topics plus the log odds of their boundaries.
 */
export function findTopicStarts(
  lines: readonly AnalyzedLine[],
  cutTimes: readonly number[],
  minTopicSec: number,
): number[] {
  const boundaryScores = scoreBoundaries(lines, cutTimes);
  // best[n] describes the best segmentation of the first n lines; startIndex is where its last topic starts.
  const best = [{ score: 0, startIndex: 0 }];
  lines.forEach(({ startSec }, startIndex) => {
    const scoreWords = createTopicModel();
    let score = startIndex === 0 ? 0 : (best[startIndex]?.score ?? 0) + (boundaryScores[startIndex] ?? 0);
    lines.slice(startIndex, startIndex + MAX_TOPIC_LINE_COUNT).forEach((line, offset) => {
      score += scoreWords(line.words);
      const endIndex = startIndex + offset + 1;
      const durationSec = (lines[endIndex]?.startSec ?? line.endSec + 2) - startSec;
      const durationPenalty = SHORT_TOPIC_PENALTY * Math.max(0, 1 - durationSec / minTopicSec);
      const totalScore = score + (offset === 0 ? LOG_ODDS.singleLineTopic : 0) - durationPenalty;
      if (totalScore > (best[endIndex]?.score ?? -Infinity))
        best[endIndex] = { score: totalScore, startIndex };
    });
  });

  const startIndexes: number[] = [];
  let endIndex = lines.length;
  while (endIndex > 0) {
    endIndex = best[endIndex]?.startIndex ?? 0;
    startIndexes.unshift(endIndex);
  }
  return startIndexes;
}
