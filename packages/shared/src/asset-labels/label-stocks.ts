/** In millimetres. */
export interface PageSize {
  width: number;
  height: number;
}

const A4: PageSize = { width: 210, height: 297 };
const LETTER: PageSize = { width: 215.9, height: 279.4 };

/** Common sheets of adhesive labels, in millimetres. The label grid is centred on the page. */
export const LABEL_STOCKS = {
  a4Small: { page: A4, label: { width: 63.5, height: 38.1 }, columns: 3, rows: 7, gap: 2.54 },
  a4Large: { page: A4, label: { width: 99.1, height: 67.7 }, columns: 2, rows: 4, gap: 2.54 },
  letterSmall: { page: LETTER, label: { width: 66.675, height: 25.4 }, columns: 3, rows: 10, gap: 3.175 },
  letterLarge: { page: LETTER, label: { width: 101.6, height: 50.8 }, columns: 2, rows: 5, gap: 4.76 },
} as const;
export type LabelStock = keyof typeof LABEL_STOCKS;

export function getLabelsPerSheet(stock: LabelStock): number {
  return LABEL_STOCKS[stock].columns * LABEL_STOCKS[stock].rows;
}
