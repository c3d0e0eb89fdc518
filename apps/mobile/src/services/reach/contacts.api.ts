import { splitSearchWords, type User } from '@nearhand/shared/core';
import { getWordStems } from '@nearhand/shared/reach';
import { createUsersSource } from '../accounts/directory.api';
import type { Source } from '../source.types';
import {
  createAsyncSource,
  createDocumentSource,
  createListSource,
  fetchDocument,
  fetchList,
  type Filter,
} from '../sources';
import { fetchOnlineExpertIds } from './presence.api';

const MAX_MATCHING_EXPERT_COUNT = 10;
const MAX_STEM_COUNT = 10;

export interface DirectoryFilter {
  /** A search covers every role. */
  search?: string;
  /** Restricts the list to experts with this skill. */
  skill?: string;
  /** False lists only experts. */
  allRoles?: boolean;
}

function buildUserFilters(orgId: string): Filter[] {
  return [
    ['orgId', '==', orgId],
    ['active', '==', true],
  ];
}

export function createDirectorySource(
  orgId: string,
  { search = '', skill, allRoles }: DirectoryFilter,
  limit: number,
): Source<User[]> {
  const isSearch = splitSearchWords(search).length > 0;
  return createUsersSource(
    orgId,
    isSearch || allRoles ? { search } : { search, role: 'expert', skill },
    limit,
  );
}

/** Experts with a search token that matches `assetType`. Null when `assetType` has no usable word. */
export function createMatchingExpertsSource(orgId: string, assetType: string): Source<User[]> | null {
  const stems = getWordStems(assetType).slice(0, MAX_STEM_COUNT);
  if (stems.length === 0) return null;
  return createListSource({
    path: 'users',
    where: [
      ...buildUserFilters(orgId),
      ['role', '==', 'expert'],
      ['searchTokens', 'array-contains-any', stems],
    ],
    orderBy: [['name', 'asc']],
    limit: MAX_MATCHING_EXPERT_COUNT,
  });
}

/** Loaded once: a listener ordered by `lastSeen` would receive the heartbeat of every expert. */
export function createOnlineExpertsSource(orgId: string): Source<User[]> {
  return createAsyncSource('onlineExperts', async () => {
    const userIds = await fetchOnlineExpertIds(orgId);
    if (userIds.length === 0) return [];
    return fetchList<User>({
      path: 'users',
      where: [...buildUserFilters(orgId), ['id', 'in', userIds]],
      limit: userIds.length,
    });
  });
}

export function createColleagueSource(userId: string): Source<User | null> {
  return createDocumentSource(`users/${userId}`);
}

export function fetchColleague(userId: string): Promise<User | null> {
  return fetchDocument(`users/${userId}`);
}
