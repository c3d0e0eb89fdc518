import type { User } from '@nearhand/shared/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type Session =
  | { status: 'starting' | 'signed-out' | 'removed' }
  | { status: 'no-organisation'; email: string }
  | { status: 'member'; member: User };

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { status: 'starting' } as Session,
  reducers: {
    sessionChanged: (_session, { payload }: PayloadAction<Session>) => payload,
  },
  selectors: {
    selectMember: (session): User | null => (session.status === 'member' ? session.member : null),
  },
});

export const { sessionChanged } = sessionSlice.actions;
export const { selectMember } = sessionSlice.selectors;
