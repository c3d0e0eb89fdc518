import type { AccessRows } from '../access-table';

export const rows: AccessRows = {
  'core.readServerTime': { access: 'anyone' },
};
