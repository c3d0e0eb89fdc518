import fc from 'fast-check';
import { SaxesParser } from 'saxes';
import { expect, test } from 'vitest';
import { buildShapesSvg } from './shapes-svg';

const SIZE = { width: 1000, height: 500 };

function parseLabelSvg(text: string) {
  const tagNames = new Set<string>();
  const lines: string[] = [];
  const parser = new SaxesParser();
  parser.on('opentag', ({ name }) => tagNames.add(name));
  parser.on('text', (line) => lines.push(line));
  parser.write(buildShapesSvg([{ kind: 'text', color: 'red', points: [0.5, 0.5], text }], SIZE)).close();
  return { tagNames: [...tagNames], lines };
}

test('markup in a label stays text', () => {
  expect(parseLabelSvg('<image/> & <b>')).toEqual({
    tagNames: ['svg', 'g', 'rect', 'text'],
    lines: ['<image/> & <b>'],
  });
});

test('any label yields well-formed XML', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), fc.string({ unit: 'binary-ascii' }), (first, second) => {
      expect(() => parseLabelSvg(first + second)).not.toThrow();
    }),
    { seed: 7 },
  );
});

test('wrapping a label loses no character', () => {
  fc.assert(
    fc.property(fc.string({ maxLength: 120, size: 'max' }), (text) => {
      expect(parseLabelSvg(text).lines.join('').replaceAll(' ', '')).toBe(text.replaceAll(' ', ''));
    }),
    { seed: 7 },
  );
});

test('an arrow path ends at its tip in image pixels', () => {
  expect(
    buildShapesSvg([{ kind: 'arrow', color: 'red', points: [0.1, 0.1, 0.4, 0.6], text: null }], SIZE),
  ).toContain('M100.00 50.00L400.00 300.00"');
});
