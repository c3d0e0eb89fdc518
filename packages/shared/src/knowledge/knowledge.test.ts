import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  applyChapterEdit,
  applyFieldEdit,
  applyPassageEdit,
  buildTitleFromFileName,
  chapterFormSchema,
  chunkPassages,
  findPageChunks,
  MAX_CHUNK_COUNT,
  type Chapter,
  type ExtractedField,
  type Passage,
} from '.';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 25 };

const passagesArbitrary = fc
  .array(
    fc.record({
      length: fc.integer({ min: 1, max: 4000 }),
      pageIncrement: fc.constantFrom(0, 0, 0, 0, 0, 0, 1, 2),
    }),
    { maxLength: 400, size: 'max' },
  )
  .map((entries) => {
    let page = 1;
    return entries.map(({ length, pageIncrement }): Passage => {
      page += pageIncrement;
      return { text: 'x'.repeat(length), isHeading: false, page, startSec: null };
    });
  });

function assertForAllPassages(assertion: (passages: Passage[]) => void) {
  fc.assert(fc.property(passagesArbitrary, assertion), PROPERTY_OPTIONS);
}

describe('chunkPassages', () => {
  test('preserves every passage in order', () => {
    assertForAllPassages((passages) => {
      expect(chunkPassages(passages).flat()).toEqual(passages);
    });
  });

  test('never exceeds the maximum chunk count', () => {
    assertForAllPassages((passages) => {
      expect(chunkPassages(passages).length).toBeLessThanOrEqual(MAX_CHUNK_COUNT);
    });
  });

  test('stores each passage in a chunk that findPageChunks returns for its page', () => {
    assertForAllPassages((passages) => {
      const chunks = chunkPassages(passages);
      const chunkStarts = chunks.map((chunk) => chunk[0]!);
      chunks.forEach((chunk, index) => {
        for (const { page } of chunk) expect(findPageChunks(chunkStarts, page!)).toContain(index);
      });
    });
  });
});

describe('applyChapterEdit', () => {
  const first = { startSec: 0, title: 'Isolate', keywords: ['breaker'] };
  const second = { startSec: 30.5, title: 'Drain', keywords: [] };
  const chapters: Chapter[] = [
    { ...first, thumbnailKey: 'first.jpg' },
    { ...second, thumbnailKey: 'second.jpg' },
  ];

  test('a moved chapter is sorted by its new start, with its thumbnail', () => {
    const result = applyChapterEdit(chapters, { previous: first, next: { ...first, startSec: 40 } }, 60);
    expect(result.map(({ thumbnailKey }) => thumbnailKey)).toEqual(['second.jpg', 'first.jpg']);
  });

  test('a null `next` removes the chapter', () => {
    expect(applyChapterEdit(chapters, { previous: second, next: null }, 60)).toEqual([chapters[0]]);
  });

  test.each([
    ['conflict', { previous: { ...first, title: 'Stale' }, next: first }],
    ['afterEnd', { previous: null, next: { ...first, startSec: 60 } }],
    ['duplicateStart', { previous: null, next: first }],
  ])('rejects an edit with the error %s', (errorName, edit) => {
    expect(() => applyChapterEdit(chapters, edit, 60)).toThrow(`knowledge.errors.${errorName}`);
  });
});

test('applyFieldEdit finds the field by value, not by index', () => {
  const createField = (value: string): ExtractedField => ({
    name: 'model',
    label: null,
    value,
    page: 1,
    startSec: null,
  });
  const result = applyFieldEdit(['A', 'B'].map(createField), {
    previous: createField('B'),
    next: createField('C'),
  });
  expect(result).toEqual(['A', 'C'].map(createField));
});

test('applyPassageEdit rejects an index that now holds another passage', () => {
  const passages = [{ text: 'Second', isHeading: false, page: 1, startSec: null }];
  expect(() => applyPassageEdit(passages, { passageIndex: 0, previous: 'First', next: null })).toThrow(
    'knowledge.errors.conflict',
  );
});

test.each([
  ['1:05', 65],
  [' 1:02:05 ', 3725],
  ['90', 90],
  ['١:٠٥', 65],
  ['1:75', undefined],
  ['1.05', undefined],
  ['', undefined],
])('the chapter form parses the start "%s" as %s', (startSec, expected) => {
  expect(chapterFormSchema.safeParse({ startSec, title: 'Drain', keywords: '' }).data?.startSec).toBe(
    expected,
  );
});

test.each([
  ['replacing-the_seal.MP4', 'Replacing the seal'],
  ['PMP-014 manual v1.2.pdf', 'PMP-014 manual v1.2'],
  ['___.pdf', '___.pdf'],
])('the title of %s is "%s"', (fileName, expected) => {
  expect(buildTitleFromFileName(fileName)).toBe(expected);
});
