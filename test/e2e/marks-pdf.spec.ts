// Runs the embedded PDF renderer over the protocol that a phone's web view uses.
import type { PdfCommand, PdfReport } from '@nearhand/shared/marks';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { APP_URL } from '../../dev/harness/device';
import { buildManualPdf } from '../../dev/seed/demo-manual';
import { expect, test } from './fixtures';

/** Resolves with the renderer's `rendered` or `error` report for `pageNumber` of `pdf`. */
async function renderByRanges(page: Page, pdf: Buffer, pageNumber: number): Promise<PdfReport> {
  const postCommand = (command: PdfCommand) =>
    page.evaluate(
      (data) => document.dispatchEvent(new MessageEvent('message', { data })),
      JSON.stringify(command),
    );
  const finalReports: PdfReport[] = [];
  await page.exposeFunction('postReport', async (data: string) => {
    const report = JSON.parse(data) as PdfReport;
    switch (report.type) {
      case 'ready':
        return postCommand({ type: 'open', source: { byteLength: pdf.length } });
      case 'request-range':
        return postCommand({
          type: 'range',
          begin: report.begin,
          base64: pdf.toString('base64', report.begin, report.end),
        });
      case 'opened':
        return postCommand({ type: 'render', page: pageNumber, maxSide: 400 });
      default:
        return finalReports.push(report);
    }
  });
  await page.addInitScript('window.ReactNativeWebView = { postMessage: (data) => postReport(data) }');
  await page.goto(`${APP_URL}/embedded/pdf-renderer.html`);
  await expect.poll(() => finalReports).toHaveLength(1);
  return finalReports[0]!;
}

test('the last page of a 300-page PDF is rendered from byte ranges', async ({ page }) => {
  const blankPages = Array.from({ length: 299 }, () => ['']);
  const pdf = Buffer.from(await buildManualPdf([...blankPages, ['Torque table']]));
  const report = await renderByRanges(page, pdf, 300);
  if (report.type !== 'rendered')
    throw new Error(`Expected a rendered page, received ${JSON.stringify(report)}`);
  const { channels } = await sharp(Buffer.from(report.uri.split(',')[1]!, 'base64')).stats();
  expect(channels[0]!.min).toBeLessThan(128);
});

test('a damaged PDF is reported as unreadable', async ({ page }) => {
  expect(await renderByRanges(page, Buffer.from('%PDF-1.7 truncated'), 1)).toEqual({
    type: 'error',
    reason: 'unreadable',
  });
});
