import { ALL_ROLES, type AccessRows } from '../access-table';

export const rows: AccessRows = {
  'calls.readIceSettings': { access: ALL_ROLES },
};
