import { expect, test } from 'vitest';
import { CatalogBuilder, MAX_GROUP_COUNT } from './catalog';

test('a site keeps its first spelling', () => {
  const builder = new CatalogBuilder('plant');
  builder.addAsset({ site: 'North plant', type: '' });
  expect(builder.addAsset({ site: 'north PLANT', type: '' }).site).toBe('North plant');
});

test('a group is removed with its last asset', () => {
  const builder = new CatalogBuilder('plant');
  builder.addAsset({ site: 'North plant', type: 'Pump' });
  builder.addAsset({ site: 'North plant', type: '' });
  builder.removeAsset({ site: 'North plant', type: 'Pump' });
  expect(builder.buildCatalog()).toEqual({
    orgId: 'plant',
    total: 1,
    sites: [{ name: 'North plant', count: 1 }],
    types: [],
  });
});

test('more than MAX_GROUP_COUNT types are rejected', () => {
  const builder = new CatalogBuilder('plant');
  for (let index = 0; index <= MAX_GROUP_COUNT; index++)
    builder.addAsset({ site: '', type: `Type ${index}` });
  expect(() => builder.buildCatalog()).toThrow('assets.errors.tooManyGroups');
});
