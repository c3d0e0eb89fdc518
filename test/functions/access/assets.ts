import { createAsset } from '../../../dev/seed/assets';
import { DEMO_PUMP } from '../../../dev/seed/demo-assets';
import { publishInstruction, seedRun } from '../../../dev/seed/instructions';
import type { Plant } from '../../../dev/seed/plant';
import { ALL_ROLES, type AccessRows } from '../access-table';

const createAssetInput =
  (otherFields: object = {}) =>
  async (plant: Plant) => ({ assetId: (await createAsset(plant)).id, ...otherFields });

export const rows: AccessRows = {
  'assets.create': { access: ['author', 'admin'], createInput: createAssetInput({ fields: DEMO_PUMP }) },
  'assets.update': {
    access: ['author', 'admin'],
    createInput: createAssetInput({ fields: DEMO_PUMP, revision: 1 }),
  },
  'assets.setFile': {
    access: ['author', 'admin'],
    createInput: createAssetInput({ kind: 'model', storageKey: null }),
  },
  'assets.previewTags': { access: ['author', 'admin'] },
  'assets.import': { access: ['author', 'admin'] },
  'assets.listBlockingRuns': { access: ['admin'], createInput: createAssetInput() },
  'assets.writeOffRun': {
    access: ['admin'],
    createInput: async (plant) => ({
      runId: (await seedRun(plant, { instruction: await publishInstruction(plant) })).id,
    }),
  },
  'assets.delete': { access: ['admin'], createInput: createAssetInput() },
  'assets.readPlate': { access: ALL_ROLES },
  'assets.requestBrokerAccess': { access: ALL_ROLES },
  'assets.readBrokerSetup': { access: ['admin'] },
  'assets.setBrokerAccount': { access: ['admin'] },
};
