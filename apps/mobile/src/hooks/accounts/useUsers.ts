import { matchesSearch, type User } from '@nearhand/shared/core';
import { useEffect } from 'react';
import { createUsersSource, type UserFilter } from '../../services/accounts/directory.api';
import { useDebounced } from '../useDebounced';
import { useMember } from '../useMember';
import { usePaged, type Paged } from '../usePaged';

export function useUsers({ search, role }: UserFilter): Paged<User> {
  const { orgId } = useMember();
  const query = useDebounced(search);
  // Most members share an e-mail domain, so only the text before the @ selects the server-side token.
  const [serverQuery = ''] = query.split('@');
  const page = usePaged((limit) => createUsersSource(orgId, { search: serverQuery, role }, limit));
  const matches = page.data?.filter((user) => matchesSearch(user.searchTokens, query));

  // Firestore matches one token. A page on which the other words match nobody is not the end of the results.
  const loadNextPage = matches?.length === 0 ? page.loadMore : undefined;
  useEffect(() => loadNextPage?.(), [loadNextPage]);

  return { ...page, data: matches };
}
