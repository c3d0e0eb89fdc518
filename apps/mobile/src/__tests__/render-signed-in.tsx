import type { User } from '@nearhand/shared/core';
import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { MemberContext } from '../hooks/useMember';
import { BaseProviders } from '../providers/BaseProviders';
import { sessionChanged } from '../store/session.slice';
import { createStore } from '../store/store';

export const TEST_MEMBER: User = {
  id: 'tech',
  orgId: 'plant',
  name: 'Test Technician',
  email: 'tech@plant.test',
  role: 'technician',
  skills: [],
  language: 'en',
  active: true,
  searchTokens: [],
  createdAt: 0,
};

/** Creates a store with `member` signed in, and a provider wrapper for components and hooks. */
export function createSignedInWrapper(member: User = TEST_MEMBER) {
  const store = createStore();
  store.dispatch(sessionChanged({ status: 'member', member }));
  const wrapper = ({ children }: PropsWithChildren) => (
    <BaseProviders store={store}>
      <MemberContext value={member}>
        <NavigationContainer>{children}</NavigationContainer>
      </MemberContext>
    </BaseProviders>
  );
  return { store, wrapper };
}

export function renderSignedIn(element: ReactElement, member?: User) {
  const { store, wrapper } = createSignedInWrapper(member);
  return { store, ...render(element, { wrapper }) };
}
