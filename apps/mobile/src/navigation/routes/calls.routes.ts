import type { Routes } from '../route.types';

export type CallsParams = {
  Call: { callId: string };
  CallSummary: { callId: string };
};

export const callsRoutes: Routes<CallsParams> = {
  Call: {
    path: 'calls/:callId',
    title: 'calls.title',
    tab: 'Calls',
    // The video is already on screen when an accepted call opens.
    isInstant: true,
    load: async () => (await import('../../screens')).CallScreen,
  },
  CallSummary: {
    path: 'calls/:callId/summary',
    title: 'calls.summary.title',
    tab: 'Calls',
    load: async () => (await import('../../screens')).CallSummaryScreen,
  },
};
