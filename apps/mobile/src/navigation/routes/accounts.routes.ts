import { ADMIN_ROLES } from '@nearhand/shared/core';
import type { Routes } from '../route.types';

export type AccountsParams = {
  Settings: undefined;
  Users: undefined;
  AuditLog: undefined;
};

export const accountsRoutes: Routes<AccountsParams> = {
  Settings: {
    path: 'settings',
    title: 'accounts.settings.title',
    load: async () => (await import('../../screens')).SettingsScreen,
  },
  Users: {
    path: 'admin/people',
    title: 'accounts.users.title',
    roles: ADMIN_ROLES,
    load: async () => (await import('../../screens')).UsersScreen,
  },
  AuditLog: {
    path: 'admin/audit-log',
    title: 'accounts.auditLog.title',
    roles: ADMIN_ROLES,
    load: async () => (await import('../../screens')).AuditLogScreen,
  },
};
