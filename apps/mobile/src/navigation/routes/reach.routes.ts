import type { Routes } from '../route.types';

export type ReachParams = {
  Calls: undefined;
  Messages: undefined;
  Contacts: { assetId?: string; runId?: string } | undefined;
  Thread: { threadId: string };
  JoinRequest: { requestId: string };
};

export const reachRoutes: Routes<ReachParams> = {
  Calls: {
    path: 'calls',
    title: 'common.tabs.calls',
    tab: 'Calls',
    load: async () => (await import('../../screens')).CallsScreen,
  },
  Messages: {
    path: 'messages',
    title: 'common.tabs.messages',
    tab: 'Messages',
    load: async () => (await import('../../screens')).MessagesScreen,
  },
  Contacts: {
    path: 'contacts',
    title: 'reach.contacts.title',
    tab: 'Calls',
    load: async () => (await import('../../screens')).ContactsScreen,
  },
  Thread: {
    path: 'messages/:threadId',
    title: 'common.tabs.messages',
    tab: 'Messages',
    load: async () => (await import('../../screens')).ThreadScreen,
  },
  JoinRequest: {
    path: 'join/:requestId',
    title: 'reach.join.title',
    tab: 'Calls',
    load: async () => (await import('../../screens')).JoinRequestScreen,
  },
};
