import type { Routes } from '../route.types';

export type ReachParams = {
  Calls: undefined;
  Messages: undefined;
  Contacts: { assetId?: string; runId?: string } | undefined;
  Thread: { threadId: string };
  JoinRequest: { requestId: string };
};

export const reachRoutes: Routes<ReachParams> = {
  Calls: { path: 'calls', title: 'common.tabs.calls', tab: 'Calls', load: async () => () => null },
  Messages: {
    path: 'messages',
    title: 'common.tabs.messages',
    tab: 'Messages',
    load: async () => () => null,
  },
  Contacts: { path: 'contacts', title: 'common.tabs.calls', tab: 'Calls', load: async () => () => null },
  Thread: {
    path: 'messages/:threadId',
    title: 'common.tabs.messages',
    tab: 'Messages',
    load: async () => () => null,
  },
  JoinRequest: {
    path: 'join/:requestId',
    title: 'common.tabs.calls',
    tab: 'Calls',
    load: async () => () => null,
  },
};
