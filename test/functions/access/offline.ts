import { seedCapture } from '../../../dev/seed/offline';
import { ALL_ROLES, type AccessRows } from '../access-table';

export const rows: AccessRows = {
  // It returns null per unreadable key instead of failing; offline.test.ts covers that.
  'offline.signDownloads': { access: ALL_ROLES },
  'offline.signUpload': {
    access: ALL_ROLES,
    createInput: async (plant) => ({ key: (await seedCapture(plant)).storageKey, size: 1000 }),
    nonOwners: ['technician2', 'expert', 'author', 'admin'],
  },
  'offline.removeMedia': {
    access: ALL_ROLES,
    createInput: async (plant) => ({ key: (await seedCapture(plant)).storageKey }),
    nonOwners: ['technician2', 'expert', 'author', 'admin'],
  },
};
