import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { getVisualSegments, wrapText } from './text-layout';
import { REPORT_COLORS } from './theme/colors';

const MARGIN = 48;
const BANNER_HEIGHT = 56;
const LINE_HEIGHT = 1.45;
const LABEL_WIDTH = 130;
const IMAGE_GAP = 12;
const IMAGE_HEIGHT = 180;
const CAPTION_HEIGHT = 26;

const resolveModule = createRequire(import.meta.url).resolve;

interface TextStyle {
  size?: number;
  bold?: boolean;
  color?: keyof typeof REPORT_COLORS;
}

export interface ReportImage {
  /** Null draws only the caption. */
  jpeg: Buffer | null;
  caption: string;
}

/** Writes text and images down A4 pages in the given text direction. */
export class ReportWriter {
  private readonly document: PDFKit.PDFDocument;
  private readonly contentWidth: number;
  private y = MARGIN;

  constructor(
    title: string,
    private readonly direction: 'ltr' | 'rtl',
  ) {
    this.document = new PDFDocument({
      size: 'A4',
      margin: 0,
      bufferPages: true,
      info: { Title: title, Creator: 'Nearhand' },
    });
    this.document.registerFont('regular', resolveModule('dejavu-fonts-ttf/ttf/DejaVuSans.ttf'));
    this.document.registerFont('bold', resolveModule('dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf'));
    this.contentWidth = this.document.page.width - 2 * MARGIN;
  }

  writeText(text: string, style: TextStyle = {}, indent = 0): void {
    const lineHeight = this.applyStyle(style) * LINE_HEIGHT;
    for (const line of this.wrapLines(text, this.contentWidth - indent)) {
      this.reserveHeight(lineHeight);
      this.drawLine(line, indent, this.y, style);
      this.y += lineHeight;
    }
  }

  /** Writes `text` in a filled band across the top of the first page. */
  writeBanner(text: string): void {
    this.document.rect(0, 0, this.document.page.width, BANNER_HEIGHT).fill(REPORT_COLORS.primary);
    this.drawLine(text, 0, BANNER_HEIGHT / 2 - 4, { size: 12, bold: true, color: 'onFill' });
    this.y = BANNER_HEIGHT + 24;
  }

  writeField(label: string, value: string, valueStyle: TextStyle = {}): void {
    this.reserveHeight(CAPTION_HEIGHT);
    this.drawLine(label, 0, this.y, { color: 'secondary' });
    this.writeText(value, valueStyle, LABEL_WIDTH);
  }

  /** Starts a section, on a new page if fewer than about three lines would fit under it. */
  writeDivider(): void {
    this.reserveHeight(70);
    this.document.rect(MARGIN, this.y + 8, this.contentWidth, 0.5).fill(REPORT_COLORS.divider);
    this.y += 18;
  }

  /** Writes `images` two to a row. */
  writeImages(images: readonly ReportImage[]): void {
    const width = (this.contentWidth - IMAGE_GAP) / 2;
    for (let start = 0; start < images.length; start += 2) {
      const row = images.slice(start, start + 2);
      const imageHeight = row.some(({ jpeg }) => jpeg) ? IMAGE_HEIGHT : 0;
      this.reserveHeight(imageHeight + CAPTION_HEIGHT);
      row.forEach(({ jpeg, caption }, column) => {
        const indent = column * (width + IMAGE_GAP);
        const align = this.direction === 'rtl' ? 'right' : undefined;
        this.drawLine(caption, indent, this.y + 6, { size: 7, color: 'secondary' });
        if (jpeg)
          this.document.image(jpeg, this.getLeftEdge(indent, width), this.y + 18, {
            fit: [width, imageHeight],
            align,
          });
      });
      this.y += imageHeight + CAPTION_HEIGHT;
    }
  }

  /** Adds a footer to every page and returns the PDF. */
  finishDocument(formatFooter: (page: number, pageCount: number) => string): Promise<Buffer> {
    const pageCount = this.document.bufferedPageRange().count;
    for (let index = 0; index < pageCount; index += 1) {
      this.document.switchToPage(index);
      this.drawLine(formatFooter(index + 1, pageCount), 0, this.document.page.height - 34, {
        size: 7,
        color: 'secondary',
      });
    }
    this.document.end();
    return buffer(this.document);
  }

  private wrapLines(text: string, maxWidth: number): string[] {
    return wrapText(text, maxWidth, (candidate) => this.document.widthOfString(candidate));
  }

  /** Returns the font size. */
  private applyStyle({ size = 10, bold = false, color = 'text' }: TextStyle): number {
    this.document
      .font(bold ? 'bold' : 'regular')
      .fontSize(size)
      .fillColor(REPORT_COLORS[color]);
    return size;
  }

  private reserveHeight(height: number): void {
    if (this.y + height <= this.document.page.height - MARGIN) return;
    this.document.addPage();
    this.y = MARGIN;
  }

  /** Converts `indent`, measured from the margin where reading starts, to a page coordinate. */
  private getLeftEdge(indent: number, width: number): number {
    return MARGIN + (this.direction === 'rtl' ? this.contentWidth - indent - width : indent);
  }

  private drawLine(line: string, indent: number, y: number, style: TextStyle): void {
    this.applyStyle(style);
    // In a left-to-right report, a note's direction is detected from its first letter.
    const segments = getVisualSegments(line, this.direction === 'rtl' ? 'rtl' : undefined);
    const lineWidth = segments.reduce((sum, segment) => sum + this.document.widthOfString(segment), 0);
    let x = this.getLeftEdge(indent, lineWidth);
    for (const segment of segments) {
      this.document.text(segment, x, y, { lineBreak: false });
      x += this.document.widthOfString(segment);
    }
  }
}
