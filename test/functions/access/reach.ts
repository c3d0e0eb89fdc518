import { seedCall } from '../../../dev/seed/reach';
import { ALL_ROLES, type AccessRows } from '../access-table';

export const rows: AccessRows = {
  'reach.requestCall': {
    access: ALL_ROLES,
    createInput: async ({ people }) => ({
      toId: people.expert.id,
      note: '',
      assetId: null,
      runId: null,
      job: null,
    }),
  },
  'reach.addToCall': {
    access: ALL_ROLES,
    createInput: async (plant) => ({
      callId: (await seedCall(plant, { state: 'active' })).id,
      userId: plant.people.expert2.id,
    }),
    nonOwners: ['technician2', 'admin'],
  },
  'reach.saveCallOutcome': {
    access: ALL_ROLES,
    createInput: async (plant) => ({ callId: (await seedCall(plant)).id, outcome: 'Fixed' }),
    nonOwners: ['technician2', 'admin'],
  },
  'reach.openThread': {
    access: ALL_ROLES,
    createInput: async ({ people }) => ({ userId: people.expert.id }),
  },
  'reach.registerPushAddress': { access: ALL_ROLES },
  'reach.unregisterPushAddress': { access: 'anyone' },
};
