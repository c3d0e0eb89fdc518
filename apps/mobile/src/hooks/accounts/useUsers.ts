import type { User } from '@nearhand/shared/core';
import { createUsersSource, type UserFilter } from '../../services/accounts/directory.api';
import { useDebounced } from '../useDebounced';
import { useMember } from '../useMember';
import { usePaged, type Paged } from '../usePaged';
import { useSearchMatches } from '../useSearchMatches';

export function useUsers(filter: UserFilter): Paged<User> {
  const { orgId } = useMember();
  const search = useDebounced(filter.search);
  const candidates = usePaged((limit) => createUsersSource(orgId, { ...filter, search }, limit));
  return useSearchMatches(candidates, search);
}
