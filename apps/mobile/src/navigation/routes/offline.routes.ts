import type { Routes } from '../route.types';

export type OfflineParams = {
  Outbox: undefined;
};

export const offlineRoutes: Routes<OfflineParams> = {
  Outbox: { path: 'outbox', title: 'common.tabs.assets', tab: 'Assets', load: async () => () => null },
};
