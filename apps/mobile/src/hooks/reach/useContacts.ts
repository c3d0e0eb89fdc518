import { matchesSearch, type User } from '@nearhand/shared/core';
import {
  isSkillMatch,
  MAX_CALLEES,
  rankContacts,
  selectTopSkills,
  type Contact,
} from '@nearhand/shared/reach';
import {
  createDirectorySource,
  createMatchingExpertsSource,
  createOnlineExpertsSource,
  type DirectoryFilter,
} from '../../services/reach/contacts.api';
import { useLive } from '../useLive';
import { useMember } from '../useMember';
import { usePaged, type Paged } from '../usePaged';
import { useSearchMatches } from '../useSearchMatches';
import { usePresence } from './usePresence';

const MAX_SKILL_FILTER_COUNT = 6;
/** About one screen, because each row also receives the heartbeats of its user. */
const PAGE_SIZE = 12;

export interface Contacts extends Paged<Contact> {
  /** The best-ranked online experts, at most `MAX_CALLEES`. */
  availableExperts: User[];
  /** Suggested values for the `skill` filter. */
  skills: string[];
}

function matchesFilter(user: User, { search = '', skill }: DirectoryFilter): boolean {
  if (search.trim()) return matchesSearch(user.searchTokens, search);
  return !skill || user.skills.includes(skill);
}

/** Colleagues with their presence, ranked by `rankContacts`. */
export function useContacts({
  assetType = '',
  ...filter
}: DirectoryFilter & { assetType?: string } = {}): Contacts {
  const member = useMember();
  const candidates = usePaged((limit) => createDirectorySource(member.orgId, filter, limit), PAGE_SIZE);
  const directory = useSearchMatches(candidates, filter.search ?? '');
  const firstExpertPage = useLive(createDirectorySource(member.orgId, {}, PAGE_SIZE)).data ?? [];
  // The directory is paged by name. These two queries add the experts who rank first, whatever their page.
  const matchingExperts = useLive(createMatchingExpertsSource(member.orgId, assetType)).data ?? [];
  const { data: onlineExperts = [], status: onlineStatus } = useLive(createOnlineExpertsSource(member.orgId));
  // The online experts load last. Waiting for them avoids reading everyone's presence twice.
  const hasUsers = directory.data !== undefined && onlineStatus !== 'loading';

  const usersById = new Map(
    [...onlineExperts, ...matchingExperts, ...(directory.data ?? [])].map((user) => [user.id, user]),
  );
  const users = hasUsers
    ? [...usersById.values()].filter((user) => user.id !== member.id && matchesFilter(user, filter))
    : [];

  const presenceById = usePresence(users.map(({ id }) => id));
  const contacts = rankContacts(
    users.flatMap((user): Contact[] => {
      const presence = presenceById.get(user.id);
      const hasMatchingSkill = user.skills.some((skill) => isSkillMatch(skill, assetType));
      return presence ? [{ id: user.id, user, hasMatchingSkill, ...presence }] : [];
    }),
  );

  const isLoaded = hasUsers && (users.length === 0 || contacts.length > 0);
  return {
    ...directory,
    data: isLoaded ? contacts : undefined,
    // Until presence has loaded the list is too short, and would request further pages.
    loadMore: contacts.length === users.length ? directory.loadMore : undefined,
    availableExperts: contacts
      .filter(({ user, presence }) => user.role === 'expert' && presence === 'online')
      .slice(0, MAX_CALLEES)
      .map(({ user }) => user),
    skills: selectTopSkills([...matchingExperts, ...firstExpertPage], assetType, MAX_SKILL_FILTER_COUNT),
  };
}
