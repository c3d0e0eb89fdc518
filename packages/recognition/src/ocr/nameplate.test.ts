import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { groupLines } from './group-lines';
import { parseNameplate } from './nameplate';
import { readNameplate } from './read-nameplate';
import { UnreadableImageError } from './recognise-text';

function parseRows(...rows: string[]) {
  const spans = rows.flatMap((row, y) =>
    row.split('|').map((text, x) => ({
      text,
      confidence: 1,
      box: { x: x * 300, y: y * 50, width: 200, height: 40, angle: 0 },
    })),
  );
  return parseNameplate(groupLines(spans));
}

const FIELDS = {
  model: 'HD41-192',
  serial: '13687617',
  power: '7.5 kW',
  voltage: '400 V',
  speed: '1475 rpm',
};
const ROWS = [
  'TAG|PMP-014',
  'MODEL|HD41-192',
  'SERIAL NO|13687617',
  'POWER|7.5 kW',
  'VOLTAGE|400 V',
  'SPEED|1475 rpm',
];

describe('the layout of a plate does not matter', () => {
  test.each([
    ['values beside labels', ROWS],
    [
      'values after colons',
      ['Asset No. PMP-014|Type: HD41-192', 'S/N: 1368 7617', '7.5kW 400V 50Hz 1475 r/min'],
    ],
    [
      'values under labels',
      ['Tag|Model|Serial number', 'PMP - 014|HD41-192|13687617', 'kW|V|RPM', '7.5|400|1475'],
    ],
    ['units before values', ['PMP-014', 'Typ HD41-192|SN 13687617', 'kW 7.5|Volts 400|RPM 1475']],
  ])('%s', (_, rows) => {
    expect(parseRows(...rows)).toMatchObject({ tag: 'PMP-014', fields: FIELDS });
  });
});

test('a model number is not taken for the tag', () => {
  expect(parseRows('MODEL|HD41-192', 'VOLTS|230/400 V')).toEqual({
    tag: null,
    tagCandidates: [],
    fields: { model: 'HD41-192', voltage: '230/400 V' },
  });
});

test.each(['007', '10-FV-2201A', 'SN-12', 'V-101', 'CAT-7'])('a printed label offers its tag %s', (tag) => {
  expect(parseRows(tag, 'Dosing pump').tagCandidates).toEqual([tag]);
});

test.each([0, 97, 180])('a photo rotated by %i degrees is read', async (degrees) => {
  const texts = ROWS.flatMap((row, y) =>
    row.split('|').map((text, x) => `<text x="${30 + x * 250}" y="${55 + y * 48}">${text}</text>`),
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="500" height="330" font-family="sans-serif" font-size="26"><rect width="500" height="330" fill="silver"/>${texts.join('')}</svg>`;
  const photo = await sharp(Buffer.from(svg)).rotate(degrees, { background: 'gray' }).jpeg().toBuffer();
  expect(await readNameplate(photo)).toMatchObject({ tag: 'PMP-014', fields: FIELDS });
});

test('an image without text yields no tag or field', async () => {
  const blankImage = await sharp({ create: { width: 64, height: 64, channels: 3, background: 'gray' } })
    .png()
    .toBuffer();
  expect(await readNameplate(blankImage)).toEqual({ tag: null, tagCandidates: [], fields: {} });
});

test('a file that is not an image is rejected', async () => {
  await expect(readNameplate(Buffer.from('no picture'))).rejects.toThrow(UnreadableImageError);
});
