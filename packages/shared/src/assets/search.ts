import { normalizeText, matchesSearch, buildSearchTokens, splitSearchWords } from '../core';
import type { Asset, AssetFields, AssetFilter } from './asset.types';
import { tagKeyOf, tagShapeOf } from './tags';

/**
 * What the server stores on an asset so that it can be found. The terms are maps, not arrays: Firestore
 * takes one `array-contains` a query but any number of equalities, so every typed word narrows the result.
 */
export interface AssetIndex {
  tagShape: string;
  nameKey: string;
  words: Record<string, true>;
  prefixes: Record<string, true>;
}

export type StoredAsset = Asset & { index: AssetIndex };

export const NO_FILTER: AssetFilter = { site: null, type: null };

function searchableText({ tag, name, type, site, nameplate }: AssetFields): string {
  return [tag, name, type, site, nameplate.serial ?? ''].join(' ');
}

function asTerms(terms: string[]): Record<string, true> {
  return Object.fromEntries(terms.map((term) => [term, true]));
}

/** Sorts as people count: "Pump 2" before "Pump 10". */
export function nameKeyOf(name: string): string {
  return normalizeText(name)
    .trim()
    .replace(/\s+/g, ' ')
    .replace(/\d+/g, (digits) => digits.padStart(8, '0'));
}

export function withIndex(asset: Asset): StoredAsset {
  const text = searchableText(asset);
  return {
    ...asset,
    index: {
      tagShape: tagShapeOf(asset.tag),
      nameKey: nameKeyOf(asset.name),
      words: asTerms(splitSearchWords(`${asset.tag} ${asset.name}`)),
      prefixes: asTerms(buildSearchTokens(text)),
    },
  };
}

export function withoutIndex(stored: StoredAsset): Asset {
  const asset: Asset & { index?: AssetIndex } = { ...stored };
  delete asset.index;
  return asset;
}

export function passesFilter(asset: AssetFields, { site, type }: AssetFilter): boolean {
  return (site === null || asset.site === site) && (type === null || asset.type === type);
}

/** Lower is better, and null is no match. */
function rankOf(asset: Asset, query: string): number | null {
  if (tagKeyOf(asset.tag) === tagKeyOf(query)) return 0;
  if (nameKeyOf(asset.name) === nameKeyOf(query)) return 1;
  if (tagShapeOf(asset.tag) === tagShapeOf(query)) return 2;
  if (matchesSearch(splitSearchWords(`${asset.tag} ${asset.name}`), query)) return 3;
  if (matchesSearch(buildSearchTokens(asset.tag, asset.name), query)) return 4;
  return matchesSearch(buildSearchTokens(searchableText(asset)), query) ? 5 : null;
}

/** The matches among `assets`, best first and each once. It serves the server's results and the saved assets alike. */
export function rankAssets(assets: readonly Asset[], query: string): Asset[] {
  return [...new Map(assets.map((asset) => [asset.id, asset])).values()]
    .flatMap((asset) => {
      const rank = rankOf(asset, query);
      return rank === null ? [] : [{ asset, order: `${rank} ${nameKeyOf(asset.name)}\t${asset.tag}` }];
    })
    .sort((a, b) => (a.order < b.order ? -1 : 1))
    .map(({ asset }) => asset);
}
