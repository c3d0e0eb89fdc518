import { expect, test } from 'vitest';
import { EMPTY_ASSET_FIELDS } from './asset.schema';
import type { Asset } from './asset.types';
import { rankAssets } from './search';

const assets = [
  ['PMP-0140', 'Cooling water pump 10'],
  ['PMP-014', 'Cooling water pump 2'],
  ['MTR-014', 'Motor of PMP-014'],
  ['PMP-001', 'Pump'],
  ['SEP-001', 'Séparateur'],
].map(([tag, name]) => ({ ...EMPTY_ASSET_FIELDS, id: tag, tag, name, site: 'North plant' }) as Asset);

const searchTags = (query: string) => rankAssets([...assets, ...assets], query).map(({ tag }) => tag);

test.each(['PMP-014', 'pmp 014', 'pmp014'])('%s puts its own asset first', (query) => {
  expect(searchTags(query)).toEqual(['PMP-014', 'MTR-014', 'PMP-0140']);
});

test('an exact name ranks before a word match', () => {
  expect(searchTags('pump')[0]).toBe('PMP-001');
});

test('numbers in names sort numerically', () => {
  expect(searchTags('cooling')).toEqual(['PMP-014', 'PMP-0140']);
});

test('prefixes match in any order and without accents', () => {
  expect(searchTags('north separ')).toEqual(['SEP-001']);
});

test('every query word must match', () => {
  expect(searchTags('cooling motor')).toEqual([]);
});
