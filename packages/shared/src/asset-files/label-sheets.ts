import { encode } from 'uqr';
import { LABEL_STOCKS, type Asset, type LabelStock } from '../assets';

export type Labelled = Pick<Asset, 'tag' | 'name' | 'site'>;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);
}

/** The code holds the tag alone, so that any scanner reads it and a label outlives any web address. */
function qrSvg(tag: string): string {
  // Level Q still reads with a quarter of the code under grease. Four modules is the standard's quiet zone.
  const { data, size } = encode(tag, { ecc: 'Q', border: 4 });
  const strokes = data.flatMap((modules, y) =>
    [...modules.map(Number).join('').matchAll(/1+/g)].map((run) => `M${run.index} ${y}.5h${run[0].length}`),
  );
  return `<svg viewBox="0 0 ${size} ${size}" shape-rendering="crispEdges"><path stroke="black" d="${strokes.join('')}"/></svg>`;
}

function labelHtml({ tag, name, site }: Labelled): string {
  // A long tag gets smaller and wraps. It is never cut short, since people type it when the code is worn.
  const tagEm = Math.max(0.8, Math.min(1.7, 12.5 / tag.length)).toFixed(2);
  return (
    `<div class="label">${qrSvg(tag)}<div><b dir="auto" style="font-size:${tagEm}em">${escapeHtml(tag)}</b>` +
    `<p dir="auto">${escapeHtml(name)}</p><small dir="auto">${escapeHtml(site)}</small></div></div>`
  );
}

/** A page to print at full size on the given stock. */
export function labelSheetsHtml(assets: readonly Labelled[], stock: LabelStock, title: string): string {
  const { page, label, columns, rows, gap } = LABEL_STOCKS[stock];
  const perSheet = columns * rows;
  const sheets = Array.from({ length: Math.ceil(assets.length / perSheet) }, (_, index) =>
    assets.slice(index * perSheet, (index + 1) * perSheet).map(labelHtml).join(''),
  );
  const code = Math.min(label.height - 2, label.width * 0.47);
  return `<!doctype html><html><head><meta charset="utf-8"><title>${escapeHtml(title)}</title><style>
@page{size:${page.width}mm ${page.height}mm;margin:0}
body{margin:0;font:${(label.width / 21).toFixed(2)}mm/1.2 Arial,sans-serif;color:black;background:white}
section{display:grid;justify-content:center;width:${page.width}mm;padding-top:${(page.height - rows * label.height) / 2}mm;
grid-template-columns:repeat(${columns},${label.width}mm);grid-auto-rows:${label.height}mm;column-gap:${gap}mm}
section+section{break-before:page}
.label{display:flex;align-items:center;overflow:hidden;padding:0 2mm 0 1mm}
svg{flex:none;width:${code}mm;height:${code}mm}
.label div{flex:1;min-width:0;overflow-wrap:anywhere}
b{display:block}
p{margin:.3em 0;max-height:2.4em;overflow:hidden}
small{display:block;white-space:nowrap;overflow:hidden;text-overflow:ellipsis}
</style></head><body>${sheets.map((labels) => `<section>${labels}</section>`).join('')}</body></html>`;
}
