import { expect, test } from 'vitest';
import { assetFormSchema, toFormValues, type AssetFormValues } from './asset-form';
import { EMPTY_ASSET_FIELDS } from './asset.schema';

const FIELDS = {
  ...EMPTY_ASSET_FIELDS,
  tag: '007',
  name: 'Dosing pump',
  location: { lat: 0, lng: -1.405 },
  limits: [{ metric: 'temp', min: 0, max: null }],
};
const parseForm = (overrides: Partial<AssetFormValues>) =>
  assetFormSchema.safeParse({ ...toFormValues(FIELDS), ...overrides });

test('an unedited form yields the original fields', () => {
  expect(parseForm({}).data).toEqual(FIELDS);
});

test('a position accepts decimal commas', () => {
  expect(parseForm({ location: { lat: '52,520', lng: '-1,4°' } }).data?.location).toEqual({
    lat: 52.52,
    lng: -1.4,
  });
});

test.each<[string, string, Partial<AssetFormValues>]>([
  ['tag', 'tagMissing', { tag: ' - ' }],
  ['location.lng', 'longitude', { location: { lat: '52', lng: '' } }],
  ['iotDeviceId', 'deviceCharacters', { iotDeviceId: 'plant/#' }],
  ['limits.0.max', 'ambiguousNumber', { limits: [{ metric: 'speed', min: '', max: '1,500' }] }],
  ['limits.0.max', 'range', { limits: [{ metric: 'speed', min: '5', max: '4' }] }],
])('the field %s reports %s', (path, message, overrides) => {
  const issues = parseForm(overrides).error?.issues.map((issue) => [issue.path.join('.'), issue.message]);
  expect(issues).toEqual([[path, `assets.invalid.${message}`]]);
});
