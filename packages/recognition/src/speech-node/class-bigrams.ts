import { SENTENCE_START_ID } from './ngram-fst';

/** Example sentences of a subject. */
export interface DomainCorpus {
  /** Lower-case sentences without punctuation, in which `{name}` stands for any entry of that class. */
  templates: readonly string[];
  /** An entry is one or more words. An entry that is listed twice is twice as probable. */
  wordClasses: Readonly<Record<string, readonly string[]>>;
}

/** Probabilities or counts by word id. */
export type WordDistribution = Map<number, number>;

export interface BigramModel {
  unigrams: WordDistribution;
  /** The distribution of the next word, by the id of the previous word. */
  bigrams: Map<number, WordDistribution>;
}

/** A word or a class in the templates. */
interface Token {
  /** The word ids of each entry. */
  entries: number[][];
  firstWords: WordDistribution;
  occurrenceCount: number;
  successorCounts: WordDistribution;
}

function addCount(counts: WordDistribution, wordId: number, count: number): void {
  counts.set(wordId, (counts.get(wordId) ?? 0) + count);
}

function addScaledCounts(counts: WordDistribution, addend: WordDistribution, factor: number): void {
  addend.forEach((count, wordId) => addCount(counts, wordId, factor * count));
}

function normalizeCounts(counts: WordDistribution): WordDistribution {
  const total = [...counts.values()].reduce((sum, count) => sum + count, 0);
  counts.forEach((count, wordId) => counts.set(wordId, count / total));
  return counts;
}

/** The distribution of the word at `position` in each of `entries`. */
function computeWordDistribution(entries: readonly number[][], position: number): WordDistribution {
  const counts: WordDistribution = new Map();
  for (const wordId of entries.flatMap((entry) => entry.at(position) ?? [])) addCount(counts, wordId, 1);
  return normalizeCounts(counts);
}

function createToken(entries: number[][]): Token {
  return {
    entries,
    firstWords: computeWordDistribution(entries, 0),
    occurrenceCount: 0,
    successorCounts: new Map(),
  };
}

function countTokens(
  { templates, wordClasses }: DomainCorpus,
  wordIds: ReadonlyMap<string, number>,
): Token[] {
  const tokensByText = new Map<string, Token>();
  function getToken(text: string): Token {
    const entries = text.startsWith('{') ? wordClasses[text.slice(1, -1)] : [text];
    if (!entries) throw new Error(`wordClasses has no class named ${text}`);
    const token =
      tokensByText.get(text) ??
      createToken(
        entries
          .map((entry) => entry.split(' ').map((word) => wordIds.get(word)))
          .filter((entry): entry is number[] => !entry.includes(undefined)),
      );
    tokensByText.set(text, token);
    return token;
  }

  const sentenceStart = createToken([[SENTENCE_START_ID]]);
  let previousToken: Token | null = null;
  for (const template of templates) {
    for (const [index, token] of template.split(' ').map(getToken).entries()) {
      token.occurrenceCount += 1;
      // A sentence follows either a pause or, without one, the end of another sentence.
      if (index === 0) addScaledCounts(sentenceStart.successorCounts, token.firstWords, 1);
      if (previousToken) addScaledCounts(previousToken.successorCounts, token.firstWords, 1);
      previousToken = token;
    }
  }
  return [sentenceStart, ...tokensByText.values()];
}

/** Estimates a class-based bigram model of `corpus`. An entry with a word that `wordIds` lacks is ignored. */
export function estimateBigrams(corpus: DomainCorpus, wordIds: ReadonlyMap<string, number>): BigramModel {
  const unigrams: WordDistribution = new Map();
  const bigrams = new Map<number, WordDistribution>();
  function getSuccessorCounts(wordId: number): WordDistribution {
    const counts: WordDistribution = bigrams.get(wordId) ?? new Map();
    bigrams.set(wordId, counts);
    return counts;
  }

  for (const { entries, occurrenceCount, successorCounts } of countTokens(corpus, wordIds)) {
    for (const entry of entries) {
      entry.forEach((wordId, index) => {
        const nextWordId = entry[index + 1];
        addCount(unigrams, wordId, occurrenceCount / entries.length);
        if (nextWordId) addCount(getSuccessorCounts(wordId), nextWordId, occurrenceCount / entries.length);
      });
    }
    for (const [wordId, probability] of computeWordDistribution(entries, -1)) {
      addScaledCounts(getSuccessorCounts(wordId), successorCounts, probability);
    }
  }
  bigrams.forEach(normalizeCounts);
  return { unigrams: normalizeCounts(unigrams), bigrams };
}
