import { selectQueryToken, type User } from '@nearhand/shared/core';
import { getWordStems } from '@nearhand/shared/reach';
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
const EXPERT_FILTER: Filter = ['role', '==', 'expert'];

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

function createSortedUsersSource(orgId: string, filters: Filter[], limit: number): Source<User[]> {
  return createListSource({
    path: 'users',
    where: [...buildUserFilters(orgId), ...filters],
    orderBy: [['name', 'asc']],
    limit,
  });
}

function buildDirectoryFilters({ search = '', skill, allRoles }: DirectoryFilter): Filter[] {
  const token = selectQueryToken(search);
  if (token) return [['searchTokens', 'array-contains', token]];
  if (skill) return [EXPERT_FILTER, ['skills', 'array-contains', skill]];
  return allRoles ? [] : [EXPERT_FILTER];
}

export function createDirectorySource(orgId: string, filter: DirectoryFilter, limit: number): Source<User[]> {
  return createSortedUsersSource(orgId, buildDirectoryFilters(filter), limit);
}

/** Experts with a search token that matches `assetType`. Null when `assetType` has no usable word. */
export function createMatchingExpertsSource(orgId: string, assetType: string): Source<User[]> | null {
  const stems = getWordStems(assetType).slice(0, MAX_STEM_COUNT);
  if (stems.length === 0) return null;
  return createSortedUsersSource(
    orgId,
    [EXPERT_FILTER, ['searchTokens', 'array-contains-any', stems]],
    MAX_MATCHING_EXPERT_COUNT,
  );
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
