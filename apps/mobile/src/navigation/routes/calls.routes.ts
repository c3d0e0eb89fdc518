import type { Routes } from '../route.types';

export type CallsParams = {
  Call: { callId: string };
  CallSummary: { callId: string };
};

export const callsRoutes: Routes<CallsParams> = {
  Call: { path: 'calls/:callId', title: 'common.tabs.calls', tab: 'Calls', load: async () => () => null },
  CallSummary: {
    path: 'calls/:callId/summary',
    title: 'common.tabs.calls',
    tab: 'Calls',
    load: async () => () => null,
  },
};
