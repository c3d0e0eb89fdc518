import fc from 'fast-check';
import { expect, test } from 'vitest';
import { assetFieldsSchema, EMPTY_ASSET_FIELDS, type Asset } from '../assets';
import { assetsToCsv, lostZeroProblems, readAssetSheet } from './asset-sheet';

const read = (...lines: string[]) => readAssetSheet(new TextEncoder().encode(lines.join('\r\n')));

test('007 stays 007, and an empty cell says nothing', () => {
  expect(read('Tag,Name,Site,Serial', '007,Dosing pump,,0042')).toEqual({
    assets: [{ row: 2, asset: { tag: '007', name: 'Dosing pump', nameplate: { serial: '0042' } } }],
    problems: [],
  });
});

test("another system's headings, semicolons and decimal commas give the same asset", () => {
  const clean = read('Tag,Name,Type,Latitude,Longitude', 'PMP-014,Cooling pump,Pump,52.520,-1.405');
  const saved = read(
    '\ufeffCategory;Description;LAT;Lon;Asset Tag;Cost',
    'Pump; Cooling  pump ;52,520;-1,405;PMP-014;9',
  );
  expect(saved).toEqual(clean);
  expect(clean.assets[0]?.asset.location).toEqual({ lat: 52.52, lng: -1.405 });
});

test('each bad row is named by the number that a spreadsheet shows', () => {
  const { assets, problems } = read(
    'Tag,Name,Device ID,Latitude,Longitude',
    'PMP-1,Pump,,,',
    '',
    ',No tag,,,',
    'pmp - 1,Twin,,,',
    'PMP-2,,,,',
    'PMP-3,Pump,plant/#,,',
    'PMP-4,Pump,,95,',
    '4.79911E+11,Pump,,,',
    'PMP-5,Pump, large,,,',
  );
  expect(assets).toHaveLength(1);
  expect(problems.map(({ row, messageKey }) => `${row} ${messageKey}`)).toEqual([
    '4 assets.invalid.tagMissing',
    '5 assets.import.repeated',
    '6 assets.invalid.nameMissing',
    '7 assets.invalid.deviceCharacters',
    '8 assets.invalid.latitude',
    '8 assets.invalid.longitude',
    '9 assets.import.rounded',
    '10 assets.import.shifted',
  ]);
});

test('7 beside a stored 007 is a fault, unless the file has both', () => {
  const lostZeros = [{ tag: '7', stored: '007' }];
  expect(lostZeroProblems(read('Tag,Name', '7,Pump').assets, lostZeros)).toMatchObject([{ row: 2 }]);
  expect(lostZeroProblems(read('Tag,Name', '7,Pump', '007,Fan').assets, lostZeros)).toEqual([]);
});

test('an export runs no formula', () => {
  expect(assetsToCsv([{ ...EMPTY_ASSET_FIELDS, tag: '=A1+P2', name: '@SUM(1)' } as Asset])).toContain(
    `"'=A1+P2","'@SUM(1)"`,
  );
});

test('what is exported imports as it was', () => {
  const text = fc.string({ unit: fc.constantFrom(...'=+-@",; 07aÄم'), minLength: 1, maxLength: 12 });
  const degrees = fc.integer({ min: -90_000, max: 90_000 }).map((value) => value / 1000);
  fc.assert(
    fc.property(text, text, degrees, degrees, (tag, name, lat, lng) => {
      const { data } = assetFieldsSchema.safeParse({
        ...EMPTY_ASSET_FIELDS,
        tag,
        name,
        location: { lat, lng },
      });
      fc.pre(data !== undefined);
      expect(read(assetsToCsv([data as Asset])).assets[0]?.asset).toEqual({
        tag: data.tag,
        name: data.name,
        location: { lat, lng },
        nameplate: {},
      });
    }),
    { seed: 9, numRuns: 300 },
  );
});
