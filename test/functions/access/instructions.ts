import { createDraftInstruction, publishInstruction, seedRun } from '../../../dev/seed/instructions';
import type { AccessRow, AccessRows } from '../access-table';
import { ALL_ROLES } from '../access-table';

const details = { title: 'Renamed', assetId: null, assetTag: null, assetType: null };
const firstRevision = { version: 1, revision: 1 };

function createEditorRow(input: object = {}): AccessRow {
  return {
    access: ['author', 'admin'],
    createInput: async (plant) => ({ instructionId: await createDraftInstruction(plant), ...input }),
  };
}

export const rows: AccessRows = {
  'instructions.create': createEditorRow({ details, steps: [], source: 'manual' }),
  'instructions.startDraft': createEditorRow(),
  'instructions.readDraft': createEditorRow(),
  'instructions.saveDraft': createEditorRow({
    ...firstRevision,
    saveId: 'save',
    patch: { details, stepIds: [], changedSteps: [] },
  }),
  'instructions.publishDraft': createEditorRow(firstRevision),
  'instructions.discardDraft': createEditorRow(firstRevision),
  'instructions.setArchived': createEditorRow({ archived: true }),
  'instructions.createRunReport': {
    access: ALL_ROLES,
    async createInput(plant) {
      const run = await seedRun(plant, { instruction: await publishInstruction(plant) });
      return { runId: run.id, revision: run.revision, language: 'en', utcOffsetMinutes: 0 };
    },
  },
};
