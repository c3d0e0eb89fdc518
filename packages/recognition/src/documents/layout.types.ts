/** A run of text on a page. Coordinates are measured from the top left, in one arbitrary unit. */
export interface Span {
  text: string;
  left: number;
  right: number;
  /** The y coordinate of the vertical centre. */
  middle: number;
  /** The font size, or the box height for OCR output. */
  size: number;
}

export interface PageLayout {
  pageNumber: number;
  height: number;
  /** True for OCR output, whose sizes are approximate. */
  isScanned: boolean;
  spans: Span[];
}

/** One row of one column. */
export interface Line extends Span {
  /** The right edge of the longest line in its column. */
  columnRight: number;
  /** Greater than 1 for a table row. */
  cellCount: number;
}
