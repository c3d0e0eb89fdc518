import { toFuzzyTagKey, toNameKey, toTagKey, type AssetFilter } from '@nearhand/shared/assets';
import { splitSearchWords } from '@nearhand/shared/core';
import type { Filter, ListSpec } from '../sources';

const MAX_EXACT_MATCHES = 10;
const MAX_QUERY_WORDS = 8;

function buildSpec(
  orgId: string,
  { site, type }: Partial<AssetFilter>,
  conditions: Filter[],
  limit: number,
): ListSpec {
  const where: Filter[] = [['orgId', '==', orgId]];
  if (site) where.push(['site', '==', site]);
  if (type) where.push(['type', '==', type]);
  return { path: 'assets', where: [...where, ...conditions], limit };
}

export function buildListSpec(orgId: string, filter: AssetFilter, limit: number): ListSpec {
  return { ...buildSpec(orgId, filter, [], limit), orderBy: [['index.nameKey', 'asc']] };
}

/**
 * Builds one bounded query per rank tier, so that many prefix matches cannot displace an exact match.
 * The queries contain only equalities, which Firestore serves without a composite index.
 */
export function buildSearchSpecs(
  orgId: string,
  query: string,
  filter: AssetFilter,
  limit: number,
): ListSpec[] {
  const words = [...new Set(splitSearchWords(query))].slice(0, MAX_QUERY_WORDS);
  const matchAllWords = (field: string): Filter[] => words.map((word) => [`${field}.${word}`, '==', true]);
  return [
    buildSpec(orgId, filter, [['index.tagKey', '==', toTagKey(query)]], 1),
    buildSpec(orgId, filter, [['index.fuzzyTagKey', '==', toFuzzyTagKey(query)]], MAX_EXACT_MATCHES),
    buildSpec(orgId, filter, [['index.nameKey', '==', toNameKey(query)]], MAX_EXACT_MATCHES),
    buildSpec(orgId, filter, matchAllWords('index.words'), limit),
    buildSpec(orgId, filter, matchAllWords('index.prefixes'), limit),
  ];
}

/** `tags` must contain 1 to 30 entries, the limit of Firestore's `in` operator. */
export function buildTagLookupSpecs(orgId: string, tags: readonly string[]): ListSpec[] {
  return [
    buildSpec(orgId, {}, [['index.tagKey', 'in', tags.map(toTagKey)]], tags.length),
    buildSpec(orgId, {}, [['index.fuzzyTagKey', 'in', tags.map(toFuzzyTagKey)]], MAX_EXACT_MATCHES),
  ];
}
