import type { KnowledgeItem, Passage } from '../knowledge';
import { buildBigrams, buildPrefixes, splitIndexWords, stemWord, toTerm } from './terms';

/**
 * The search index of one item. Each key (a term, prefix or bigram) is a map field, which Firestore indexes
 * automatically. A query can therefore order by one key's weight, or filter on several keys, and it reads only
 * the entries that it returns.
 */
export interface IndexEntry {
  schemaVersion: 1;
  weights: Record<string, number>;
  allKeys: Record<string, true>;
  /** The keys of the title, headings and keywords, and those that the text repeats often. */
  salientKeys: Record<string, true>;
  titleKeys: Record<string, true>;
  /** Bit n is set when chunk n contains the key. */
  chunkMasks: Record<string, number>;
}

export type IndexableItem = Pick<KnowledgeItem, 'title' | 'assets' | 'extracted' | 'chapters' | 'frames'>;

/** Firestore limits a document to 40,000 index entries and 8 MiB of them in total. */
const MAX_KEY_COUNT = 11_000;
const MAX_SALIENT_KEY_COUNT = 600;
const MIN_SALIENT_WEIGHT = 1.5;
const TITLE_WEIGHT = 3;
const HEADING_FREQUENCY = 3;
const PREFIX_FACTOR = 0.3;
const BM25_K1 = 1.2;
const AVERAGE_WORD_COUNT = 600;

/** Over `MAX_KEY_COUNT`, the keys of the lowest priority are dropped. */
const PRIORITY = { title: 3, term: 2, prefix: 1, bigram: 0 };

interface KeyStatistics {
  frequency: number;
  titleFactor: number;
  chunkMask: number;
  priority: number;
}

interface WeightedText {
  text: string;
  frequency: number;
  isTitle: boolean;
  chunkMask: number;
}

interface WordKeys {
  term: string;
  prefixes: string[];
}

/** Chapters, fields, frame captions and linked assets as passages, so that they are searched and quoted like text. */
export function buildMetadataPassages({ chapters, extracted, frames, assets }: IndexableItem): Passage[] {
  return [
    ...chapters.map(({ title, keywords, startSec }) => ({
      text: [title, ...keywords].join(' · '),
      page: null,
      startSec,
    })),
    ...extracted.fields.map(({ label, value, page, startSec }) => ({
      text: label ? `${label}: ${value}` : value,
      page,
      startSec,
    })),
    ...frames.map(({ caption, startSec }) => ({ text: caption, page: null, startSec })),
    ...assets.map(({ tag, name }) => ({ text: `${tag} · ${name}`, page: null, startSec: null })),
  ].map((passage) => ({ ...passage, isHeading: false }));
}

function listWeightedTexts(item: IndexableItem, chunks: readonly Passage[][]): WeightedText[] {
  const metadataTexts = buildMetadataPassages(item).map(({ text }) => ({
    text,
    frequency: HEADING_FREQUENCY,
    isTitle: false,
    chunkMask: 0,
  }));
  const bodyTexts = chunks.flatMap((passages, index) =>
    passages.map(({ text, isHeading }) => ({
      text,
      frequency: isHeading ? HEADING_FREQUENCY : 1,
      isTitle: false,
      chunkMask: 1 << index,
    })),
  );
  return [{ text: item.title, frequency: 0, isTitle: true, chunkMask: 0 }, ...metadataTexts, ...bodyTexts];
}

function getWordKeys(word: string, cache: Map<string, WordKeys>): WordKeys {
  const cached = cache.get(word);
  if (cached) return cached;
  const stem = stemWord(word);
  const term = toTerm(stem);
  const prefixes = [...new Set([word, stem].flatMap(buildPrefixes))].filter((prefix) => prefix !== term);
  cache.set(word, { term, prefixes });
  return { term, prefixes };
}

function collectStatistics(texts: readonly WeightedText[]): {
  statisticsByKey: Map<string, KeyStatistics>;
  wordCount: number;
} {
  const statisticsByKey = new Map<string, KeyStatistics>();
  const wordKeyCache = new Map<string, WordKeys>();
  let wordCount = 0;

  function countKey(key: string, source: WeightedText, factor: number, priority: number): void {
    const statistics = statisticsByKey.get(key) ?? { frequency: 0, titleFactor: 0, chunkMask: 0, priority };
    statistics.frequency += factor * source.frequency;
    statistics.titleFactor = Math.max(statistics.titleFactor, source.isTitle ? factor : 0);
    statistics.chunkMask |= source.chunkMask;
    statistics.priority = Math.max(statistics.priority, source.isTitle ? PRIORITY.title : priority);
    statisticsByKey.set(key, statistics);
  }

  for (const source of texts) {
    const words = splitIndexWords(source.text).map((word) => getWordKeys(word, wordKeyCache));
    wordCount += words.length;
    for (const { term, prefixes } of words) {
      countKey(term, source, 1, PRIORITY.term);
      for (const prefix of prefixes) countKey(prefix, source, PREFIX_FACTOR, PRIORITY.prefix);
    }
    for (const bigram of buildBigrams(words.map(({ term }) => term))) {
      // A bigram with digits is usually part of a part number.
      countKey(bigram, source, 1, /\d/.test(bigram) ? PRIORITY.prefix : PRIORITY.bigram);
    }
  }
  return { statisticsByKey, wordCount };
}

/** BM25 term saturation with a softer length normalisation, plus a fixed bonus for the title. */
function computeWeight({ frequency, titleFactor }: KeyStatistics, wordCount: number): number {
  const lengthNorm = 0.5 + 0.5 * Math.sqrt(wordCount / AVERAGE_WORD_COUNT);
  const bodyWeight = ((BM25_K1 + 1) * frequency) / (frequency + BM25_K1 * lengthNorm);
  return Math.ceil((TITLE_WEIGHT * titleFactor + bodyWeight) * 1000) / 1000;
}

function toKeySet(entries: readonly { key: string }[]): Record<string, true> {
  return Object.fromEntries(entries.map(({ key }) => [key, true]));
}

export function buildIndexEntry(item: IndexableItem, chunks: readonly Passage[][]): IndexEntry {
  const { statisticsByKey, wordCount } = collectStatistics(listWeightedTexts(item, chunks));
  const entries = [...statisticsByKey]
    .map(([key, statistics]) => ({ ...statistics, key, weight: computeWeight(statistics, wordCount) }))
    .sort((a, b) => b.priority - a.priority || b.weight - a.weight)
    .slice(0, MAX_KEY_COUNT);
  const salientEntries = entries.filter(
    ({ weight, priority }) => weight >= MIN_SALIENT_WEIGHT && priority >= PRIORITY.term,
  );
  return {
    schemaVersion: 1,
    weights: Object.fromEntries(entries.map(({ key, weight }) => [key, weight])),
    allKeys: toKeySet(entries),
    salientKeys: toKeySet(salientEntries.slice(0, MAX_SALIENT_KEY_COUNT)),
    titleKeys: toKeySet(entries.filter(({ titleFactor }) => titleFactor > 0)),
    chunkMasks: Object.fromEntries(entries.map(({ key, chunkMask }) => [key, chunkMask])),
  };
}
