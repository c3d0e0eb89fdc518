import { encode } from 'uqr';
import { toNameKey, type Asset } from '../assets';
import { splitIntoChunks } from '../core';
import { getLabelsPerSheet, LABEL_STOCKS, type LabelStock } from './label-stocks';

/** Bounds the memory that a phone's print renderer needs. */
const MAX_SHEETS_PER_JOB = 50;

export type LabelFields = Pick<Asset, 'tag' | 'name' | 'site'>;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Encodes only the tag, so that a label works with any scanner and does not depend on the app's URL. */
export function buildQrSvg(tag: string): string {
  // Level Q tolerates 25% damage. The QR standard requires a quiet zone of four modules.
  const { data, size } = encode(tag, { ecc: 'Q', border: 4 });
  const strokes = data.flatMap((modules, y) =>
    [...modules.map(Number).join('').matchAll(/1+/g)].map((run) => `M${run.index} ${y}.5h${run[0].length}`),
  );
  return `<svg viewBox="0 0 ${size} ${size}" shape-rendering="crispEdges"><rect width="${size}" height="${size}" fill="white"/><path stroke="black" d="${strokes.join('')}"/></svg>`;
}

function buildLabelHtml({ tag, name, site }: LabelFields): string {
  // A long tag shrinks and wraps. It is never truncated, because users type it when the code is damaged.
  const tagEm = Math.max(0.8, Math.min(1.7, 12.5 / tag.length)).toFixed(2);
  return (
    `<div class="label">${buildQrSvg(tag)}<div><b dir="auto" style="font-size:${tagEm}em">${escapeHtml(tag)}</b>` +
    `<p dir="auto">${escapeHtml(name)}</p><small dir="auto">${escapeHtml(site)}</small></div></div>`
  );
}

/** Sorts `assets` by site and tag, then splits them into jobs of at most MAX_SHEETS_PER_JOB full sheets. */
export function splitIntoPrintJobs<Fields extends LabelFields>(
  assets: readonly Fields[],
  stock: LabelStock,
): Fields[][] {
  const sortedAssets = assets
    .map((asset) => ({ asset, sortKey: `${toNameKey(asset.site)}\t${toNameKey(asset.tag)}` }))
    .sort((a, b) => (a.sortKey < b.sortKey ? -1 : 1))
    .map(({ asset }) => asset);
  return splitIntoChunks(sortedAssets, MAX_SHEETS_PER_JOB * getLabelsPerSheet(stock));
}

/** Builds an HTML document that aligns with `stock` when printed at 100% scale. */
export function buildLabelSheetsHtml(
  assets: readonly LabelFields[],
  stock: LabelStock,
  title: string,
): string {
  const { page, label, columns, rows, gap } = LABEL_STOCKS[stock];
  const sheets = splitIntoChunks(assets.map(buildLabelHtml), getLabelsPerSheet(stock));
  const codeSize = Math.min(label.height - 2, label.width * 0.47);
  return `<!doctype html><html><head><meta charset="utf-8"><title>${escapeHtml(title)}</title><style>
@page{size:${page.width}mm ${page.height}mm;margin:0}
body{margin:0;font:${(label.width / 21).toFixed(2)}mm/1.2 Arial,sans-serif;color:black;background:white}
section{display:grid;justify-content:center;width:${page.width}mm;padding-top:${(page.height - rows * label.height) / 2}mm;
grid-template-columns:repeat(${columns},${label.width}mm);grid-auto-rows:${label.height}mm;column-gap:${gap}mm}
section+section{break-before:page}
.label{display:flex;align-items:center;overflow:hidden;padding:0 2mm 0 1mm}
svg{flex:none;width:${codeSize}mm;height:${codeSize}mm}
.label div{flex:1;min-width:0;overflow-wrap:anywhere}
b{display:block}
p{margin:.3em 0;max-height:2.4em;overflow:hidden}
small{display:block;white-space:nowrap;overflow:hidden;text-overflow:ellipsis}
</style></head><body>${sheets.map((labels) => `<section>${labels.join('')}</section>`).join('')}</body></html>`;
}
