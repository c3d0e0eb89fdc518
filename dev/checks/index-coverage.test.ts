import { expect, test } from 'vitest';
import { isIndexCovered } from './index-coverage';

const parseIndex = (fieldPaths: string) => ({
  collectionGroup: 'runs',
  queryScope: 'COLLECTION',
  fields: fieldPaths.split(' ').map((fieldPath) => ({ fieldPath, order: 'ASCENDING' })),
});

test.each([
  ['equality fields in another order', ['state orgId at'], true],
  ['two indexes that can be merged', ['orgId at', 'state at'], true],
  ['an index that lacks a filter field', ['orgId at'], false],
  ['an index with an extra field', ['orgId state site at'], false],
  ['an index with another sort field', ['orgId at state'], false],
])('coverage by %s', (_case, declared, expected) => {
  expect(isIndexCovered(parseIndex('orgId state at'), declared.map(parseIndex))).toBe(expected);
});
