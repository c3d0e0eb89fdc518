import { expect, test } from 'vitest';
import { MAX_GROUP_COUNT, createCatalogBuilder } from './catalog';

test('a site keeps one spelling, and goes with its last asset', () => {
  const tally = createCatalogBuilder('plant');
  tally.add({ site: 'North plant', type: 'Pump' });
  expect(tally.add({ site: 'north PLANT', type: '' })).toEqual({ site: 'North plant', type: '' });
  tally.remove({ site: 'North plant', type: 'Pump' });
  expect(tally.catalog()).toEqual({
    orgId: 'plant',
    total: 1,
    sites: [{ name: 'North plant', count: 1 }],
    types: [],
  });
});

test('more types than one document should hold are refused', () => {
  const tally = createCatalogBuilder('plant');
  for (let index = 0; index <= MAX_GROUP_COUNT; index++) tally.add({ site: '', type: `Type ${index}` });
  expect(() => tally.catalog()).toThrow('assets.errors.tooManyGroups');
});
