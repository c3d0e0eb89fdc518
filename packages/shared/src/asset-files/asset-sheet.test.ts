import fc from 'fast-check';
import { expect, test } from 'vitest';
import { assetFieldsSchema, EMPTY_ASSET_FIELDS } from '../assets';
import { buildAssetCsv, findStrippedTagErrors, readAssetSheet } from './asset-sheet';

const readLines = (...lines: string[]) => readAssetSheet(new TextEncoder().encode(lines.join('\r\n')));

test('leading zeros are preserved', async () => {
  const { rows } = await readLines('Tag,Name,Serial', '007,Dosing pump,0042');
  expect(rows[0]?.asset).toMatchObject({ tag: '007', nameplate: { serial: '0042' } });
});

test('an empty cell omits its field', async () => {
  const { rows } = await readLines('Tag,Name,Site,Serial', 'PMP-1,Pump,,');
  expect(rows).toEqual([{ row: 2, asset: { tag: 'PMP-1', name: 'Pump', nameplate: {} } }]);
});

const CLEAN_CSV = 'Tag,Name,Type,Latitude,Longitude\nPMP-014,Kühl pump,Pump,52.520,-1.405\n';

test.each([
  ['UTF-8', Buffer.from(CLEAN_CSV)],
  ['Windows-1252', Buffer.from(CLEAN_CSV, 'latin1')],
  ['UTF-16 with tabs', Buffer.from(`\ufeff${CLEAN_CSV.replaceAll(',', '\t')}`, 'utf16le')],
  [
    'other headers, semicolons and decimal commas',
    Buffer.from(
      '\ufeffCategory;Description;LAT;Lon;Asset Tag;Cost\r\nPump; Kühl  pump ;52,520;-1,405;PMP-014;9',
    ),
  ],
])('a file in %s yields the same asset', async (_, bytes) => {
  const asset = {
    tag: 'PMP-014',
    name: 'Kühl pump',
    type: 'Pump',
    location: { lat: 52.52, lng: -1.405 },
    nameplate: {},
  };
  expect(await readAssetSheet(bytes)).toEqual({ rows: [{ row: 2, asset }], errors: [] });
});

test.each([
  [',No tag,,,', 'Tag', 'assets.invalid.tagMissing'],
  ['pmp - 1,Duplicate,,,', undefined, 'assets.import.duplicateTag'],
  ['PMP-2,,,,', 'Name', 'assets.invalid.nameMissing'],
  ['PMP-2,Pump,plant/#,,', 'Device ID', 'assets.invalid.deviceCharacters'],
  ['PMP-2,Pump,,95,1', 'Latitude', 'assets.invalid.latitude'],
  ['PMP-2,Pump,,52,', 'Longitude', 'assets.invalid.longitude'],
  ['4.79911E+11,Pump,,,', 'Tag', 'assets.import.rounded'],
  ['PMP-2,Pump, large,,,', undefined, 'assets.import.shifted'],
])('the row %j is reported with its spreadsheet row number', async (line, column, messageKey) => {
  const { errors } = await readLines('Tag,Name,Device ID,Latitude,Longitude', 'PMP-1,Pump,,,', '', line);
  expect(errors.map((error) => [error.row, error.column, error.messageKey])).toEqual([
    [4, column, messageKey],
  ]);
});

const STRIPPED_TAGS = [{ tag: '7', storedTag: '007' }];

test('the tag 7 is an error when 007 is stored', async () => {
  const { rows } = await readLines('Tag,Name', '7,Pump');
  expect(findStrippedTagErrors(rows, STRIPPED_TAGS)).toMatchObject([{ row: 2 }]);
});

test('the tag 7 is accepted when the file also contains 007', async () => {
  const { rows } = await readLines('Tag,Name', '7,Pump', '007,Fan');
  expect(findStrippedTagErrors(rows, STRIPPED_TAGS)).toEqual([]);
});

test('an export escapes formulas', async () => {
  expect(await buildAssetCsv([{ ...EMPTY_ASSET_FIELDS, tag: '=A1+P2', name: '@SUM(1)' }])).toContain(
    `"'=A1+P2","'@SUM(1)"`,
  );
});

test('importing an export yields the original fields', async () => {
  const text = fc.string({ unit: fc.constantFrom(...'=+-@",; 07aÄم'), minLength: 1, maxLength: 12 });
  const degrees = fc.integer({ min: -90_000, max: 90_000 }).map((value) => value / 1000);
  await fc.assert(
    fc.asyncProperty(text, text, degrees, degrees, async (tag, name, lat, lng) => {
      const { data } = assetFieldsSchema.safeParse({
        ...EMPTY_ASSET_FIELDS,
        tag,
        name,
        location: { lat, lng },
      });
      fc.pre(data !== undefined);
      const { rows } = await readLines(await buildAssetCsv([data]));
      expect(rows[0]?.asset).toEqual({
        tag: data.tag,
        name: data.name,
        location: { lat, lng },
        nameplate: {},
      });
    }),
    { seed: 9, numRuns: 300 },
  );
});
