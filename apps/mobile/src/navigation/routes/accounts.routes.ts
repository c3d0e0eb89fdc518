import type { Routes } from '../route.types';

export type AccountsParams = {
  Settings: undefined;
};

export const accountsRoutes: Routes<AccountsParams> = {
  Settings: {
    path: 'settings',
    title: 'accounts.settings.title',
    load: async () => (await import('../../screens/accounts/SettingsScreen')).SettingsScreen,
  },
};
