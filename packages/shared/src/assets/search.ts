import { normalizeText, buildSearchTokens, splitSearchWords } from '../core';
import type { Asset, AssetFields, AssetFilter } from './asset.types';
import { toTagKey, toFuzzyTagKey } from './tags';

/**
 * Search fields that the server stores on an asset. The terms are maps, not arrays: Firestore
 * allows one `array-contains` per query but any number of equalities, so every query word narrows the result.
 */
export interface AssetIndex {
  tagKey: string;
  fuzzyTagKey: string;
  nameKey: string;
  words: Record<string, true>;
  prefixes: Record<string, true>;
}

export type StoredAsset = Asset & { index: AssetIndex };

export const NO_FILTER: AssetFilter = { site: null, type: null };

function getSearchableText({ tag, name, type, site, nameplate }: AssetFields): string {
  return [tag, name, type, site, nameplate.serial ?? ''].join(' ');
}

function toTermMap(terms: string[]): Record<string, true> {
  return Object.fromEntries(terms.map((term) => [term, true]));
}

/** Natural sort key: "Pump 2" before "Pump 10". */
export function toNameKey(name: string): string {
  return normalizeText(name)
    .trim()
    .replace(/\s+/g, ' ')
    .replace(/\d+/g, (digits) => digits.padStart(8, '0'));
}

export function addSearchIndex(asset: Asset): StoredAsset {
  const text = getSearchableText(asset);
  return {
    ...asset,
    index: {
      tagKey: toTagKey(asset.tag),
      fuzzyTagKey: toFuzzyTagKey(asset.tag),
      nameKey: toNameKey(asset.name),
      words: toTermMap(splitSearchWords(`${asset.tag} ${asset.name}`)),
      prefixes: toTermMap(buildSearchTokens(text)),
    },
  };
}

export function removeSearchIndex({ index: _index, ...asset }: Asset & { index?: AssetIndex }): Asset {
  return asset;
}

export function matchesFilter(asset: AssetFields, { site, type }: AssetFilter): boolean {
  return (site === null || asset.site === site) && (type === null || asset.type === type);
}

/** Returns a function that ranks an asset against `query`: lower is better, and null is no match. */
function createRanker(query: string): (asset: Asset) => number | null {
  const [tagKey, fuzzyTagKey, nameKey] = [toTagKey(query), toFuzzyTagKey(query), toNameKey(query)];
  const queryWords = splitSearchWords(query);
  const matchesPrefixes = (words: string[]): boolean =>
    queryWords.every((prefix) => words.some((word) => word.startsWith(prefix)));

  return (asset) => {
    if (toTagKey(asset.tag) === tagKey) return 0;
    if (toNameKey(asset.name) === nameKey) return 1;
    if (toFuzzyTagKey(asset.tag) === fuzzyTagKey) return 2;
    const primaryWords = splitSearchWords(`${asset.tag} ${asset.name}`);
    if (queryWords.every((word) => primaryWords.includes(word))) return 3;
    if (matchesPrefixes(primaryWords)) return 4;
    return matchesPrefixes(splitSearchWords(getSearchableText(asset))) ? 5 : null;
  };
}

export function sortAssetsByName(assets: readonly Asset[]): Asset[] {
  return assets
    .map((asset) => ({ asset, sortKey: `${toNameKey(asset.name)}\t${asset.tag}` }))
    .sort((a, b) => (a.sortKey < b.sortKey ? -1 : 1))
    .map(({ asset }) => asset);
}

export function removeDuplicateAssets(assets: readonly Asset[]): Asset[] {
  return [...new Map(assets.map((asset) => [asset.id, asset])).values()];
}

/** Filters `assets` by `query`, removes duplicates and sorts by rank, then name. Used online and offline. */
export function rankAssets(assets: readonly Asset[], query: string): Asset[] {
  const computeRank = createRanker(query);
  const assetsByRank: Asset[][] = [];
  for (const asset of removeDuplicateAssets(assets)) {
    const rank = computeRank(asset);
    if (rank !== null) (assetsByRank[rank] ??= []).push(asset);
  }
  return assetsByRank.flatMap(sortAssetsByName);
}
