import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { strToU8, zipSync } from 'fflate';
import { PDFDocument, PDFHexString } from 'pdf-lib';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { withTemporaryDirectory } from '../uploads';
import { readDocument, renderDocxFigures, renderExcerpts, renderPages } from '.';

type Format = Parameters<typeof readDocument>[1];
type PositionedText = [text: string, x: number, y: number, size?: number];

function withFile<Result>(content: Uint8Array | string, action: (path: string) => Promise<Result>) {
  return withTemporaryDirectory(async (directory) => {
    await writeFile(join(directory, 'source'), content);
    return action(join(directory, 'source'));
  });
}

async function readTexts(content: Uint8Array | string, format: Format) {
  const { passages } = await withFile(content, (path) => readDocument(path, format));
  return passages.map(({ text }) => text);
}

async function buildPdf(...pages: PositionedText[][]) {
  const pdf = await PDFDocument.create();
  for (const texts of pages) {
    const page = pdf.addPage([600, 800]);
    for (const [text, x, y, size = 12] of texts) page.drawText(text, { x, y, size });
  }
  return pdf.save();
}

/** The encryption dictionary's hashes match no password, including the empty one. */
async function buildEncryptedPdf() {
  const pdf = await PDFDocument.create();
  const hash = PDFHexString.of('ab'.repeat(32));
  pdf.context.trailerInfo.ID = pdf.context.obj([hash, hash]);
  pdf.context.trailerInfo.Encrypt = pdf.context.obj({
    Filter: 'Standard',
    V: 1,
    R: 2,
    P: -4,
    O: hash,
    U: hash,
  });
  return pdf.save({ useObjectStreams: false });
}

const FIGURE_XML = `<w:p><w:r><w:pict><v:imagedata r:id="figure" xmlns:v="urn:schemas-microsoft-com:vml"
  xmlns:r="http://schemas.openxmlformats.org/officeDocument/2006/relationships"/></w:pict></w:r></w:p>`;

/** A numbered list, followed by `figure` if given. */
function buildDocx(listItems: string[], figure?: Uint8Array) {
  const namespace = 'xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main"';
  const numbering = '<w:pPr><w:numPr><w:ilvl w:val="0"/><w:numId w:val="1"/></w:numPr></w:pPr>';
  const paragraphs = listItems.map((text) => `<w:p>${numbering}<w:r><w:t>${text}</w:t></w:r></w:p>`);
  if (figure) paragraphs.push(FIGURE_XML);
  return zipSync({
    ...(figure && { 'word/figure.png': figure }),
    'word/_rels/document.xml.rels':
      strToU8(`<Relationships xmlns="http://schemas.openxmlformats.org/package/2006/relationships">
      <Relationship Id="figure" Type="image" Target="figure.png"/></Relationships>`),
    'word/document.xml': strToU8(
      `<w:document ${namespace}><w:body>${paragraphs.join('')}</w:body></w:document>`,
    ),
    'word/numbering.xml': strToU8(`<w:numbering ${namespace}>
      <w:abstractNum w:abstractNumId="0"><w:lvl w:ilvl="0"><w:numFmt w:val="decimal"/></w:lvl></w:abstractNum>
      <w:num w:numId="1"><w:abstractNumId w:val="0"/></w:num></w:numbering>`),
  });
}

describe('PDF', () => {
  test('two columns are read one after the other', async () => {
    const pdf = await buildPdf([
      ['1. Close the suction valve and', 50, 700],
      ['3. Remove the coupling guard.', 320, 700],
      ['the discharge valve.', 50, 685],
      ['4. Inspect the coupling insert.', 320, 685],
      ['2. Drain the pump casing.', 50, 670],
    ]);
    expect(await readTexts(pdf, 'pdf')).toEqual([
      '1. Close the suction valve and the discharge valve.',
      '2. Drain the pump casing.',
      '3. Remove the coupling guard.',
      '4. Inspect the coupling insert.',
    ]);
  });

  test('a page number does not interrupt a sentence that spans two pages', async () => {
    const pdf = await buildPdf(
      [
        ['If it is worn, go to', 50, 90],
        ['1', 300, 30],
      ],
      [
        ['step 6.', 50, 700],
        ['2', 300, 30],
      ],
    );
    expect(await readTexts(pdf, 'pdf')).toEqual(['If it is worn, go to step 6.']);
  });

  test('a footnote mark does not become a digit of the number before it', async () => {
    const pdf = await buildPdf([
      ['150', 50, 700],
      ['1', 70, 704, 8],
    ]);
    expect(await readTexts(pdf, 'pdf')).toEqual(['150¹']);
  });

  test('a page without a text layer is read by OCR', async () => {
    const images = await withFile(await buildPdf([['Remove the coupling guard.', 50, 700]]), (path) =>
      renderPages(path, 'pdf', [1], 1600),
    );
    const scan = await PDFDocument.create();
    scan
      .addPage([600, 800])
      .drawImage(await scan.embedJpg(new Uint8Array(images.get(1)!)), { width: 600, height: 800 });
    expect(await readTexts(await scan.save(), 'pdf')).toEqual([
      expect.stringContaining('Remove the coupling guard'),
    ]);
  });
});

test('a DOCX list gets the numbers that Word displays', async () => {
  expect(await readTexts(buildDocx(['Stop the pump.', 'Close the valve.']), 'docx')).toEqual([
    '1. Stop the pump.',
    '2. Close the valve.',
  ]);
});

const buildRun = (text: string, properties = '') =>
  `<w:r><w:rPr>${properties}</w:rPr><w:t>${text}</w:t></w:r>`;
const SUPERSCRIPT = '<w:vertAlign w:val="superscript"/>';

test.each([
  ['struck-out text is omitted', buildRun('180', '<w:strike/>') + buildRun('150'), '150'],
  ['a footnote mark stays raised', buildRun('150') + buildRun('1', SUPERSCRIPT), '150¹'],
  [
    'a raised zero before C is a degree sign',
    buildRun('70') + buildRun('0', SUPERSCRIPT) + buildRun('C'),
    '70°C',
  ],
  [
    'a cross-reference keeps its number',
    `<w:fldSimple w:instr="REF a">${buildRun('\u200e5')}</w:fldSimple>`,
    '5',
  ],
  [
    'a non-breaking hyphen is a hyphen',
    `${buildRun('6205')}<w:r><w:noBreakHyphen/></w:r>${buildRun('2RS')}`,
    '6205-2RS',
  ],
])('in a DOCX file, %s', async (_name, runs, expected) => {
  const docx = buildDocx([`</w:t></w:r>${runs}<w:r><w:t>`]);
  expect(await readTexts(docx, 'docx')).toEqual([`1. ${expected}`]);
});

test('an excerpt is rendered for each step that occurs in the text', async () => {
  const passages = [{ text: '1. Stop the pump.', isHeading: false, page: 1, startSec: null }];
  expect(await renderExcerpts(passages, ['Stop the pump', 'Close the valve'])).toEqual([
    expect.any(Uint8Array),
    null,
  ]);
});

test.each([
  ['before a unit', '1. Tighten to 45\nNm.'],
  ['before a tolerance', '1. Set 2.5\n± 0.2 bar.'],
  ['before a step number', '1. If it is dry, go to step\n5. Otherwise wipe it.'],
])('a text line that is wrapped %s is joined', async (_name, text) => {
  expect(await readTexts(text, 'text')).toEqual([text.replace('\n', ' ')]);
});

test('equally indented text lines stay separate', async () => {
  expect(await readTexts('  Model: GX 90\n  OIL CHANGE', 'text')).toEqual(['Model: GX 90', 'OIL CHANGE']);
});

test('a DOCX figure is assigned to the step before it', async () => {
  const figure = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  const titles = ['Stop the pump', 'Close the valve'];
  const stills = await withFile(buildDocx(titles, figure), (path) => renderDocxFigures(path, titles, 100));
  expect(stills).toEqual([null, expect.any(Uint8Array)]);
});

test.each([
  ['UTF-8 with a byte-order mark', Buffer.from('\ufeff1. Heat to\n80 °C.\n2. Stop.')],
  ['UTF-16', Buffer.from('\ufeff1. Heat to\r\n80 °C.\r\n2. Stop.', 'utf16le')],
  ['Windows-1252', Buffer.from('1. Heat to\r\n80 °C.\r\n2. Stop.\r\n', 'latin1')],
])('a text file in %s is decoded', async (_encoding, bytes) => {
  expect(await readTexts(bytes, 'text')).toEqual(['1. Heat to 80 °C.', '2. Stop.']);
});

test.each<[string, string, Format, () => Promise<Uint8Array> | Uint8Array | string]>([
  ['an encrypted PDF', 'encrypted', 'pdf', buildEncryptedPdf],
  ['a truncated PDF', 'damaged', 'pdf', async () => (await buildPdf([['Text', 50, 700]])).slice(0, -100)],
  ['a PDF of 1,001 pages', 'tooManyPages', 'pdf', () => buildPdf(...Array(1001).fill([]))],
  ['a DOCX named .pdf', 'mislabelled', 'pdf', () => buildDocx(['Text'])],
  ['another ZIP named .docx', 'mislabelled', 'docx', () => zipSync({ 'data.xml': strToU8('<data/>') })],
  ['a truncated DOCX', 'damaged', 'docx', () => buildDocx(['Text']).slice(0, -60)],
  ['a truncated JPEG', 'damaged', 'image', () => Buffer.from('ffd8ffe000104a464946000101', 'hex')],
  ['binary data named .txt', 'mislabelled', 'text', () => Uint8Array.of(7, 1, 0, 2, 0, 9)],
  ['Arabic text in a legacy code page', 'unknownEncoding', 'text', () => Buffer.from('c7e1e3d6cec9', 'hex')],
  ['a text file over 2 MB', 'tooLarge', 'text', () => 'word '.repeat(500_000)],
  ['a blank text file', 'empty', 'text', () => ' \n\n'],
])('%s fails as %s', async (_name, reason, format, buildContent) => {
  await expect(readTexts(await buildContent(), format)).rejects.toMatchObject({ reason });
});
