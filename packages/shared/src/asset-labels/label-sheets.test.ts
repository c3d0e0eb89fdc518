import { expect, test } from 'vitest';
import { labelSheetsHtml } from './label-sheets';

test('labels fill each sheet before the next begins', () => {
  const assets = Array.from({ length: 43 }, (_, index) => ({ tag: `PMP-${index}`, name: 'Pump', site: '' }));
  const sheets = labelSheetsHtml(assets, 'a4Small', 'Labels').split('<section>').slice(1);
  expect(sheets.map((sheet) => sheet.match(/<svg/g)?.length)).toEqual([21, 21, 1]);
});

test("people's text stays text", () => {
  const markup = '<img src=x>';
  expect(labelSheetsHtml([{ tag: markup, name: markup, site: markup }], 'letterLarge', markup)).not.toContain(
    '<img',
  );
});
