import type { Routes } from '../route.types';

export type AssetsParams = {
  Assets: undefined;
  AssetDetail: { assetId: string };
  Scan: undefined;
};

export const assetsRoutes: Routes<AssetsParams> = {
  Assets: { path: 'assets', title: 'common.tabs.assets', tab: 'Assets', load: async () => () => null },
  AssetDetail: {
    path: 'assets/:assetId',
    title: 'common.tabs.assets',
    tab: 'Assets',
    load: async () => () => null,
  },
  Scan: { path: 'scan', title: 'common.tabs.assets', tab: 'Assets', load: async () => () => null },
};
