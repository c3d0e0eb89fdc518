import { isEditor, type User } from '@nearhand/shared/core';
import {
  searchKnowledge,
  type KnowledgeItem,
  type KnowledgeState,
  type SearchHit,
} from '@nearhand/shared/knowledge';
import {
  buildMetadataPassages,
  buildSnippets,
  computeCoverage,
  computeScore,
  parseQuery,
  rankChunks,
  type ParsedQuery,
} from '@nearhand/shared/knowledge-search';
import type { Firestore } from 'firebase-admin/firestore';
import { defineHandler } from '../core/handler';
import { readChunks } from './item-records';
import { getIndexCollection, getItemRef } from './references';
import { fetchCandidates, fetchDocumentFrequencies, type Candidate } from './search-candidates';

/** A search costs at most 100 + 40 index entries, 6 counts and 15 × (1 item + 2 chunks) = 191 reads. */
const READ_BUDGETS = { published: 100, review: 40 } satisfies Partial<Record<KnowledgeState, number>>;
const MAX_HIT_COUNT = 15;
const CHUNKS_PER_HIT = 2;
const MIN_PARTIAL_COVERAGE = 0.5;

/** The candidates that contain every term. If none does, those that contain the most terms, and more than half. */
function selectBestCoverage(candidates: readonly Candidate[], { terms }: ParsedQuery): Candidate[] {
  const maxCoverage = Math.max(0, ...candidates.map(({ weights }) => computeCoverage(weights, terms)));
  if (maxCoverage <= MIN_PARTIAL_COVERAGE) return [];
  // A partial match must still have every number: 6206-2RS is not a result for 6205-2RS.
  const numericTerms = terms.filter((term) => /^\d/.test(term));
  return candidates.filter(
    ({ weights }) =>
      computeCoverage(weights, terms) === maxCoverage && numericTerms.every((term) => weights[term]),
  );
}

/** Returns null if the item was deleted or unpublished after its index entry was read. */
async function buildHit(
  db: Firestore,
  member: User,
  candidate: Candidate,
  query: ParsedQuery,
): Promise<SearchHit | null> {
  const [snapshot, chunks] = await Promise.all([
    getItemRef(db, candidate.itemId).get(),
    readChunks(db, candidate.itemId, rankChunks(candidate.chunkMasks, query).slice(0, CHUNKS_PER_HIT)),
  ]);
  const item = snapshot.data() as KnowledgeItem | undefined;
  if (!item || (item.state !== 'published' && !isEditor(member.role))) return null;
  const { id, title, kind, state, thumbnailKey, pageCount, durationSec, assets } = item;
  const snippets = buildSnippets([...chunks.flat(), ...buildMetadataPassages(item)], query);
  return { id, title, kind, state, thumbnailKey, pageCount, durationSec, assets, snippets };
}

export async function searchItems(db: Firestore, member: User, queryText: string): Promise<SearchHit[]> {
  const query = parseQuery(queryText);
  if (query.terms.length === 0) return [];
  const publishedIndex = getIndexCollection(db, { orgId: member.orgId, state: 'published' });
  const reviewIndex = getIndexCollection(db, { orgId: member.orgId, state: 'review' });
  const [documentFrequencies, publishedCandidates, reviewCandidates] = await Promise.all([
    fetchDocumentFrequencies(publishedIndex, query.terms),
    fetchCandidates(publishedIndex, query, READ_BUDGETS.published),
    isEditor(member.role) ? fetchCandidates(reviewIndex, query, READ_BUDGETS.review) : [],
  ]);
  const topCandidates = selectBestCoverage([...publishedCandidates, ...reviewCandidates], query)
    .map((candidate) => ({ candidate, score: computeScore(candidate.weights, query, documentFrequencies) }))
    .sort((a, b) => b.score - a.score)
    .slice(0, MAX_HIT_COUNT);
  const hits = await Promise.all(
    topCandidates.map(({ candidate }) => buildHit(db, member, candidate, query)),
  );
  return hits.filter((hit) => hit !== null);
}

export const searchHandler = defineHandler(searchKnowledge, async ({ query }, { db, member }) => ({
  hits: await searchItems(db, member, query),
}));
