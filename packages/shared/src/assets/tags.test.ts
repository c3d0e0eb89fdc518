import fc from 'fast-check';
import { expect, test } from 'vitest';
import { matchTags, toTagKey, toFuzzyTagKey } from './tags';

const pump = { tag: 'PMP-014' };
const assets = [pump, { tag: 'PMP-015' }, { tag: '007' }, { tag: '7' }];

test.each(['PMP-014', 'pmp-014', ' pmp - 014\n', 'PMP–014', 'ＰＭＰ-０１４', 'PMP-٠١٤', '\u200fPMP-014'])(
  '%j is the same tag',
  (text) => {
    expect(matchTags([text], assets)).toEqual({ kind: 'exact', asset: pump });
  },
);

test.each(['PMP-O14', 'PMP-0I4', 'pmp-0l4', 'PMP014', 'PMP_014', 'PMP-14'])('%s is a near miss', (text) => {
  expect(matchTags([text], assets)).toEqual({ kind: 'choice', assets: [pump] });
});

test('a neighbouring number is no match at all', () => {
  expect(matchTags(['PMP-016'], assets)).toEqual({ kind: 'none' });
});

test('007 and 7 are two tags', () => {
  expect(matchTags(['007'], assets)).toEqual({ kind: 'exact', asset: { tag: '007' } });
});

test('a match of a less probable text is a choice', () => {
  expect(matchTags(['VLV-220', 'PMP-014'], assets)).toEqual({ kind: 'choice', assets: [pump] });
});

test('two known tags in one photo are a choice', () => {
  expect(matchTags(['PMP-014', 'PMP-015'], assets)).toMatchObject({ kind: 'choice', assets: { length: 2 } });
});

test('case and spaces never change either key', () => {
  fc.assert(
    fc.property(fc.string(), (tag) => {
      const retyped = [...tag.toLowerCase()].join(' ');
      expect([toTagKey(retyped), toFuzzyTagKey(retyped)]).toEqual([toTagKey(tag), toFuzzyTagKey(tag)]);
    }),
    { seed: 9 },
  );
});
