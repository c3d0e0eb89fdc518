import type { IndexEntry, ParsedQuery } from '@nearhand/shared/knowledge-search';
import { FieldPath, type CollectionReference, type Query } from 'firebase-admin/firestore';

/** Firestore bills a count as one read per 1,000 index entries. */
const MAX_COUNTED_ENTRIES = 1000;

export interface Candidate extends Pick<IndexEntry, 'weights' | 'chunkMasks'> {
  itemId: string;
}

interface CandidateQuery {
  query: Query;
  /** Its share of the read budget, relative to the other queries. */
  budgetWeight: number;
}

function filterByKeys(index: Query, field: keyof IndexEntry, keys: readonly string[]): Query {
  return keys.reduce((query, key) => query.where(new FieldPath(field, key), '==', true), index);
}

/**
 * Firestore cannot order by a sum of weights. The best matches are therefore collected from the entries with the
 * highest weight for each key, and from those that have every term in the title, among the salient keys or anywhere.
 */
function planQueries(index: CollectionReference, { terms, bigrams }: ParsedQuery): CandidateQuery[] {
  const planTopWeights = (keys: readonly string[]): CandidateQuery[] =>
    keys.map((key) => ({
      query: index.orderBy(new FieldPath('weights', key), 'desc'),
      budgetWeight: 1.5 / keys.length,
    }));
  if (terms.length === 1) return planTopWeights(terms);
  const intersections = (['titleKeys', 'salientKeys', 'allKeys'] as const).map((field) => ({
    query: filterByKeys(index, field, terms),
    budgetWeight: 1,
  }));
  return [...intersections, ...planTopWeights(terms), ...planTopWeights(bigrams)];
}

/** Reads at most `readBudget` entries of `index`, and of each entry only the keys of the query. */
export async function fetchCandidates(
  index: CollectionReference,
  parsedQuery: ParsedQuery,
  readBudget: number,
): Promise<Candidate[]> {
  const fieldPaths = [...parsedQuery.terms, ...parsedQuery.bigrams].flatMap((key) => [
    new FieldPath('weights', key),
    new FieldPath('chunkMasks', key),
  ]);
  const plan = planQueries(index, parsedQuery);
  const totalWeight = plan.reduce((sum, { budgetWeight }) => sum + budgetWeight, 0);
  const results = await Promise.all(
    plan.map(({ query, budgetWeight }) =>
      query
        .select(...fieldPaths)
        .limit(Math.floor((readBudget * budgetWeight) / totalWeight))
        .get(),
    ),
  );
  const snapshotsById = new Map(
    results.flatMap(({ docs }) => docs).map((snapshot) => [snapshot.id, snapshot]),
  );
  return [...snapshotsById].map(([itemId, snapshot]) => ({
    weights: {},
    chunkMasks: {},
    ...snapshot.data(),
    itemId,
  }));
}

/** The number of entries of `index` that contain each term, capped so that each count costs one read. */
export async function fetchDocumentFrequencies(
  index: CollectionReference,
  terms: readonly string[],
): Promise<Map<string, number>> {
  const entries = terms.map(async (term) => {
    const result = await filterByKeys(index, 'allKeys', [term]).limit(MAX_COUNTED_ENTRIES).count().get();
    return [term, result.data().count] as const;
  });
  return new Map(await Promise.all(entries));
}
