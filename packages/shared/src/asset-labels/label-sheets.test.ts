import { expect, test } from 'vitest';
import { buildLabelSheetsHtml, splitIntoPrintJobs } from './label-sheets';

const buildAssets = (count: number) =>
  Array.from({ length: count }, (_, index) => ({ tag: `PMP-${index}`, name: 'Pump', site: '' }));

test('labels fill each sheet before the next begins', () => {
  const sheets = buildLabelSheetsHtml(buildAssets(43), 'a4Small', 'Labels').split('<section>').slice(1);
  expect(sheets.map((sheet) => sheet.match(/<svg/g)?.length)).toEqual([21, 21, 1]);
});

test('user text is HTML-escaped', () => {
  const markup = '<img src=x>';
  expect(
    buildLabelSheetsHtml([{ tag: markup, name: markup, site: markup }], 'letterLarge', markup),
  ).not.toContain('<img');
});

test('every print job but the last fills whole sheets', () => {
  expect(splitIntoPrintJobs(buildAssets(2200), 'a4Small').map((job) => job.length)).toEqual([
    1050, 1050, 100,
  ]);
});

test('labels are in natural tag order', () => {
  expect(splitIntoPrintJobs(buildAssets(12).reverse(), 'a4Small')).toEqual([buildAssets(12)]);
});
