import { queryToken, type User } from '@nearhand/shared/core';
import { wordStems, type Presence } from '@nearhand/shared/reach';
import type { Source } from '../source.types';
import { documentSource, fetchDocument, fetchList, listSource, loadedSource, type Filter, type ListSpec } from '../sources';

const SHORTLIST_SIZE = 10;
const EXPERTS: Filter = ['role', '==', 'expert'];

export interface DirectoryFilter {
  search: string;
  /** Only experts with this skill. */
  skill: string | null;
  /** Every colleague, and not only the experts. */
  everyone: boolean;
}

function people(orgId: string, filters: Filter[], limit: number): ListSpec {
  return { path: 'users', where: [['orgId', '==', orgId], ['active', '==', true], ...filters], limit };
}

function filtersOf({ search, skill, everyone }: DirectoryFilter): Filter[] {
  const token = queryToken(search);
  if (token) return [['searchTokens', 'array-contains', token]];
  if (skill) return [EXPERTS, ['skills', 'array-contains', skill]];
  return everyone ? [] : [EXPERTS];
}

export function directorySource(orgId: string, filter: DirectoryFilter, limit: number): Source<User[]> {
  return listSource({ ...people(orgId, filtersOf(filter), limit), orderBy: [['name', 'asc']] });
}

/** The experts who belong at the top, however far down the alphabet they are: those who fit, and those online. */
export function shortlistSource(orgId: string, assetType: string): Source<User[]> {
  return loadedSource(`shortlist ${assetType}`, async () => (await Promise.all([fetchFitting(orgId, assetType), fetchOnline(orgId)])).flat());
}

async function fetchFitting(orgId: string, assetType: string): Promise<User[]> {
  const stems = wordStems(assetType).slice(0, SHORTLIST_SIZE);
  return stems.length === 0 ? [] : fetchList(people(orgId, [EXPERTS, ['searchTokens', 'array-contains-any', stems]], SHORTLIST_SIZE));
}

async function fetchOnline(orgId: string): Promise<User[]> {
  const online = await fetchList<Presence>({
    path: 'presence',
    where: [['orgId', '==', orgId], EXPERTS, ['state', '==', 'online']],
    orderBy: [['lastSeen', 'desc']],
    limit: SHORTLIST_SIZE,
  });
  return online.length === 0 ? [] : fetchList(people(orgId, [['id', 'in', online.map(({ id }) => id)]], SHORTLIST_SIZE));
}

export function colleagueSource(userId: string): Source<User | null> {
  return documentSource(`users/${userId}`);
}

export function fetchColleague(userId: string): Promise<User | null> {
  return fetchDocument(`users/${userId}`);
}
