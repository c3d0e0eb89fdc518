import type { Routes } from '../route.types';

export type OfflineParams = {
  Outbox: undefined;
};

export const offlineRoutes: Routes<OfflineParams> = {
  Outbox: {
    path: 'outbox',
    title: 'offline.outbox.title',
    load: async () => (await import('../../screens')).OutboxScreen,
  },
};
