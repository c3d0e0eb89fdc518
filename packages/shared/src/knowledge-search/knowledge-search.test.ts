import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Passage } from '../knowledge';
import { buildIndexEntry, buildSnippets, computeCoverage, computeScore, parseQuery, rankChunks } from '.';

const toPassage = (text: string, page = 1): Passage => ({ text, isHeading: false, page, startSec: null });
const EMPTY_ITEM = { title: '', assets: [], chapters: [], frames: [], extracted: { fields: [], text: '' } };

const indexTexts = (...chunkTexts: string[]) =>
  buildIndexEntry(
    EMPTY_ITEM,
    chunkTexts.map((text) => [toPassage(text)]),
  );
const isMatch = (text: string, query: string) =>
  computeCoverage(indexTexts(text).weights, parseQuery(query).terms) === 1;
const scoreText = (text: string, query: string, title = '') =>
  computeScore(
    buildIndexEntry({ ...EMPTY_ITEM, title }, [[toPassage(text)]]).weights,
    parseQuery(query),
    new Map(),
  );

test.each([
  ['Replace the bearings', 'replacing bearing'],
  ['Power supplies', 'supply'],
  ['Lubrication interval', 'lubricate'],
  ['Bearing 6205-2RS', '6205 2rs'],
  ['Bearing 6205-2RS', '620'],
  ['Pump PMP-014', 'pmp014'],
  ['فحص المضخة', 'مضخة'],
  ['Call the constructor', 'constructor'],
])('"%s" matches the query "%s"', (text, query) => {
  expect(isMatch(text, query)).toBe(true);
});

test('every prefix of a word, from two letters, matches it', () => {
  const wordArbitrary = fc.constantFrom(
    'lubrication',
    'assemblies',
    'running',
    'tightened',
    'operational',
    'housings',
    'adjustability',
  );
  fc.assert(
    fc.property(wordArbitrary, fc.integer({ min: 2, max: 13 }), (word, length) => {
      const prefix = word.slice(0, length);
      fc.pre(parseQuery(prefix).terms.length > 0);
      return isMatch(word, prefix);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('an intact part number scores higher than its separated parts', () => {
  expect(scoreText('Fit 6205-2RS bearing', '6205-2RS')).toBeGreaterThan(
    scoreText('Fit 2 bearing RS 6205', '6205-2RS'),
  );
});

test('the whole phrase in the text scores higher than one of its terms in the title', () => {
  expect(scoreText('Fit 6205-2RS', '6205-2RS')).toBeGreaterThan(
    scoreText('Fit 6205-ZZ or 6305-2RS', '6205-2RS', 'Line 2'),
  );
});

test('every term in the title scores higher than the whole phrase in the text', () => {
  expect(scoreText('Replace the old seal', 'seal replacement', 'Replacing a seal')).toBeGreaterThan(
    scoreText('After a seal replacement, vent the pump', 'seal replacement'),
  );
});

test('the chunk with the most query terms ranks first', () => {
  const { chunkMasks } = indexTexts('Shaft', 'Guard', 'Shaft seal');
  expect(rankChunks(chunkMasks, parseQuery('shaft seal'))).toEqual([2, 0]);
});

test('an index entry that exceeds the key limit retains every whole word', () => {
  const partNumbers = Array.from({ length: 9000 }, (_, index) => String(1_000_000 + index * 37));
  const { weights } = indexTexts(partNumbers.join(' '));
  expect(partNumbers.filter((partNumber) => !weights[partNumber])).toEqual([]);
});

test('a snippet marks a part number including its hyphen', () => {
  const [snippet] = buildSnippets([toPassage('Order part 6205-2RS today.')], parseQuery('6205-2rs'));
  expect(snippet!.parts.flatMap(({ text, isMatch }) => (isMatch ? text : [])).join('')).toBe('6205-2RS');
});

test('a snippet is a verbatim excerpt that contains the match', () => {
  fc.assert(
    fc.property(fc.lorem({ maxCount: 80 }), fc.lorem({ maxCount: 80 }), (before, after) => {
      const text = `${before} <b>gasket</b> ${after}`;
      const [snippet] = buildSnippets([toPassage(text)], parseQuery('gasket'));
      const excerpt = snippet!.parts
        .map((part) => part.text)
        .join('')
        .replace(/^… | …$/g, '');
      return text.includes(excerpt) && excerpt.includes('gasket');
    }),
    { seed: 1 },
  );
});
