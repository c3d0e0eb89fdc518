import { ADMIN_ROLES, EDITOR_ROLES } from '@nearhand/shared/core';
import { AssetsScreen } from '../../screens/assets/AssetsScreen';
import type { Routes } from '../route.types';

export type AssetsParams = {
  Assets: undefined;
  AssetDetail: { assetId: string };
  AssetModel: { assetId: string };
  AssetImport: undefined;
  AssetLabels: { assetId?: string; site?: string; type?: string } | undefined;
  Scan: undefined;
  SensorSettings: undefined;
};

export const assetsRoutes: Routes<AssetsParams> = {
  Assets: {
    path: 'assets',
    title: 'common.tabs.assets',
    tab: 'Assets',
    load: async () => AssetsScreen,
  },
  AssetDetail: {
    path: 'assets/:assetId',
    title: 'assets.detail.title',
    tab: 'Assets',
    load: async () => (await import('../../screens')).AssetDetailScreen,
  },
  AssetModel: {
    path: 'assets/:assetId/model',
    title: 'assets.model.title',
    tab: 'Assets',
    load: async () => (await import('../../screens')).AssetModelScreen,
  },
  AssetImport: {
    path: 'asset-import',
    title: 'assets.import.title',
    tab: 'Assets',
    roles: EDITOR_ROLES,
    load: async () => (await import('../../screens')).AssetImportScreen,
  },
  AssetLabels: {
    path: 'asset-labels',
    title: 'assets.labels.title',
    tab: 'Assets',
    load: async () => (await import('../../screens')).AssetLabelsScreen,
  },
  Scan: {
    path: 'scan',
    title: 'assets.scan.title',
    tab: 'Assets',
    load: async () => (await import('../../screens')).ScanScreen,
  },
  SensorSettings: {
    path: 'sensor-settings',
    title: 'assets.broker.title',
    tab: 'Assets',
    roles: ADMIN_ROLES,
    load: async () => (await import('../../screens')).SensorSettingsScreen,
  },
};
