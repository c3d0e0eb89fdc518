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

const found = (query: string) => rankAssets([...assets, ...assets], query).map(({ tag }) => tag);

test.each(['PMP-014', 'pmp 014', 'pmp014'])('%s puts its own asset first', (query) => {
  expect(found(query)).toEqual(['PMP-014', 'MTR-014', 'PMP-0140']);
});

test('a whole name comes first, and numbers sort as people count', () => {
  expect(found('pump')).toEqual(['PMP-001', 'PMP-014', 'PMP-0140']);
});

test('every word must match, in any order and without accents', () => {
  expect(found('north separ')).toEqual(['SEP-001']);
  expect(found('cooling motor')).toEqual([]);
});
