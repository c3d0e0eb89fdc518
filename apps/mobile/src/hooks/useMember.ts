import type { User } from '@nearhand/shared/core';
import { createContext, useContext } from 'react';

export const MemberContext = createContext<User | null>(null);

/** Returns the signed-in user. Throws outside `SignedInApp`. */
export function useMember(): User {
  const member = useContext(MemberContext);
  if (!member) throw new Error('useMember was called outside MemberContext.');
  return member;
}
