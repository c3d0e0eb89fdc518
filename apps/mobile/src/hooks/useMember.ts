import type { User } from '@nearhand/shared/core';
import { createContext, useContext } from 'react';

export const MemberContext = createContext<User | null>(null);

/** The signed-in person. Everything behind the sign-in screen can count on one. */
export function useMember(): User {
  const member = useContext(MemberContext);
  if (!member) throw new Error('useMember is for screens behind the sign-in.');
  return member;
}
