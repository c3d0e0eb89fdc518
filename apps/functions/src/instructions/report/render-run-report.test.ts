import { confirmStep, createStep, startRun } from '@nearhand/shared/instructions';
import { getDocument, OPS } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { describe, expect, it } from 'vitest';
import { drawBearingPhoto } from '../../../../../dev/seed/bearing-photo';
import { buildCapture } from '../../../../../dev/seed/offline';
import { loadReportImages } from './load-report-images';
import { renderRunReport } from './render-run-report';
import { getVisualSegments, wrapText } from './text-layout';

async function renderReport({
  note = 'Housing hot to touch',
  uploadState = 'done' as 'done' | 'queued',
} = {}) {
  const steps = [
    createStep({ id: 'a', title: 'Measure', input: { kind: 'number', unit: '°C', min: 20, max: 80 } }),
  ];
  const startedRun = startRun({
    id: 'run',
    instruction: { id: 'check', orgId: 'org', title: 'Bearing check', version: 3 },
    steps,
    asset: { id: 'pump', tag: 'PMP-014', name: 'Pump' },
    technician: { id: 'tech', name: 'Demo Technician' },
    now: Date.UTC(2025, 0, 1, 8),
  });
  const confirmation = { value: 85, note, captureIds: ['photo'], outOfRange: true, sensor: null };
  const run = confirmStep(startedRun, steps, confirmation, startedRun.startedAt + 90_000);
  const capture = buildCapture({ id: 'photo', orgId: 'org', takerId: 'tech', uploadState });
  const images = await loadReportImages({ read: drawBearingPhoto }, [capture]);
  const bytes = await renderRunReport({ run, steps, images, language: 'en', utcOffsetMinutes: 180 });

  const document = await getDocument({ data: new Uint8Array(bytes) }).promise;
  const report = { text: '', imageCount: 0, pageCount: document.numPages };
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber += 1) {
    const page = await document.getPage(pageNumber);
    report.text += (await page.getTextContent()).items
      .map((item) => ('str' in item ? item.str : ''))
      .join('');
    report.imageCount += (await page.getOperatorList()).fnArray.filter(
      (operator) => operator === OPS.paintImageXObject,
    ).length;
  }
  return report;
}

describe('renderRunReport', async () => {
  const report = await renderReport();

  it.each([
    ['the version', 'Version 3'],
    ['the person', 'Demo Technician'],
    ['the asset', 'PMP-014'],
    ['the local finish time', '2025-01-01 11:01:30'],
    ['the UTC offset', 'UTC+03:00'],
    ['the answer', '85 °C · Out of range'],
    ['the note', 'Housing hot to touch'],
  ])('includes %s', (_, expected) => {
    expect(report.text).toContain(expected);
  });

  it('embeds an uploaded photo', () => {
    expect(report.imageCount).toBe(1);
  });

  it('lists a photo that is not uploaded yet', async () => {
    expect((await renderReport({ uploadState: 'queued' })).text).toContain('not uploaded yet');
  });

  it('continues a long note on the next page', async () => {
    const { pageCount, text } = await renderReport({ note: `${'line\n'.repeat(60)}last line` });
    expect(pageCount).toBe(2);
    expect(text).toContain('last line');
  });
});

describe('text layout', () => {
  it('breaks a word that is wider than the line', () => {
    expect(wrapText('ab cdefghi', 4, (text) => text.length)).toEqual(['ab c', 'defg', 'hi']);
  });

  it('orders Arabic words right to left around a left-to-right number', () => {
    expect(getVisualSegments('الحرارة 85.5 مرتفعة', 'rtl')).toEqual(['مرتفعة', ' 85.5 ', 'الحرارة']);
  });
});
