import { PDFDocument, StandardFonts } from 'pdf-lib';

/** One array of lines per page. A line that starts with "# " is a heading. */
export const DEMO_MANUAL_PAGES = [
  [
    '# Cooling water pump service manual',
    'Asset tag: PMP-014',
    'Model: CW 65-160',
    'Serial number: 2204-11873',
    'The motor is rated 7.5 kW at 400 V and 1475 rpm.',
    'The standby pump, PMP-015, is serviced in the same way.',
    '# Safety',
    'WARNING: Stored energy can cause serious injury.',
  ],
  [
    '# Bearing replacement',
    '1. Isolate the motor and attach a padlock to the breaker.',
    '2. Remove the coupling guard.',
    '3. Measure the shaft play. If it is below 0.3 mm, go to step 5.',
    '4. Replace the drive-end bearing with part 6205-2RS.',
    '5. Refit the guard and take a photo of it.',
    'CAUTION: The bearing housing can be hot.',
    '6. Measure the bearing temperature. It must be between 20 and 80 °C.',
  ],
  [
    '# Strainer cleaning',
    '1. Close the suction valve.',
    '2. Unscrew the strainer cover and rinse the basket.',
    '3. Refit the cover and open the suction valve.',
    '4. Record the discharge pressure (4.5 ± 0.5 bar).',
  ],
];

export async function buildManualPdf(pages: readonly string[][] = DEMO_MANUAL_PAGES): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const headingStyle = { font: await pdf.embedFont(StandardFonts.HelveticaBold), size: 20 };
  const bodyStyle = { font: await pdf.embedFont(StandardFonts.Helvetica), size: 13 };
  for (const lines of pages) {
    const page = pdf.addPage();
    page.moveTo(56, page.getHeight() - 56);
    for (const line of lines) {
      const style = line.startsWith('# ') ? headingStyle : bodyStyle;
      page.moveDown(2 * style.size);
      page.drawText(line.replace(/^# /, ''), style);
    }
  }
  return pdf.save();
}
