import { MAX_CHUNK_COUNT } from '../knowledge';
import type { IndexEntry } from './index-entry';
import type { ParsedQuery } from './terms';

const BIGRAM_FACTOR = 0.7;
/** Lets the whole query as a phrase outrank a title that holds only some of its terms. */
const PHRASE_FACTOR = 2;

/** The fraction of `terms` that the entry contains. */
export function computeCoverage(weights: IndexEntry['weights'], terms: readonly string[]): number {
  return terms.filter((term) => weights[term]).length / terms.length;
}

/** `documentFrequencies` holds the number of items that contain each term; a rarer term weighs more. */
export function computeScore(
  weights: IndexEntry['weights'],
  { terms, bigrams }: ParsedQuery,
  documentFrequencies: ReadonlyMap<string, number>,
): number {
  const maxFrequency = Math.max(1, ...documentFrequencies.values());
  const computeRarity = (term: string): number =>
    1 + Math.log(maxFrequency / Math.max(1, documentFrequencies.get(term) ?? maxFrequency)) / 2;
  const termScore = terms.reduce((sum, term) => sum + computeRarity(term) * (weights[term] ?? 0), 0);
  const bigramScore = bigrams.reduce((sum, bigram) => sum + BIGRAM_FACTOR * (weights[bigram] ?? 0), 0);
  const hasWholePhrase = bigrams.every((bigram) => weights[bigram]);
  return (hasWholePhrase ? PHRASE_FACTOR : 1) * termScore + bigramScore;
}

/** The indexes of the chunks that contain any key of the query, those with the most keys first. */
export function rankChunks(chunkMasks: IndexEntry['chunkMasks'], { terms, bigrams }: ParsedQuery): number[] {
  const masks = [...terms, ...bigrams].map((key) => chunkMasks[key] ?? 0);
  return Array.from({ length: MAX_CHUNK_COUNT }, (_, index) => ({
    index,
    keyCount: masks.filter((mask) => (mask >> index) & 1).length,
  }))
    .filter(({ keyCount }) => keyCount > 0)
    .sort((a, b) => b.keyCount - a.keyCount)
    .map(({ index }) => index);
}
