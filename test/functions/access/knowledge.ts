import type { Plant } from '../../../dev/seed/plant';
import { seedCall } from '../../../dev/seed/reach';
import { ALL_ROLES, type AccessRow, type AccessRows } from '../access-table';
import { createReviewItem, createSuggestion } from '../knowledge-helpers';

const createItemRow = (input: object = {}): AccessRow => ({
  access: ['author', 'admin'],
  createInput: async (plant) => ({ itemId: (await createReviewItem(plant)).id, ...input }),
});

const suggestionRow: AccessRow = {
  access: ['author', 'admin'],
  async createInput(plant: Plant) {
    const item = await createReviewItem(plant);
    return { suggestionId: (await createSuggestion(plant, item.id)).id };
  },
};

export const rows: AccessRows = {
  'knowledge.createItem': {
    access: ['author', 'admin'],
    createInput: async ({ orgId }) => ({
      itemId: orgId,
      storageKey: `${orgId}/knowledge/${orgId}/source.txt`,
      fileName: 'Notes.txt',
    }),
  },
  'knowledge.saveCall': {
    access: ALL_ROLES,
    createInput: async (plant) => ({ callId: (await seedCall(plant)).id }),
    nonOwners: ['technician2', 'expert2', 'author', 'admin'],
  },
  'knowledge.retryItem': createItemRow(),
  'knowledge.editItem': createItemRow({ edit: { kind: 'title', previous: 'Notes', next: 'Renamed' } }),
  'knowledge.setState': createItemRow({ state: 'published', revision: 0 }),
  'knowledge.deleteItem': createItemRow(),
  'knowledge.generateSuggestions': createItemRow(),
  'knowledge.acceptSuggestion': suggestionRow,
  'knowledge.discardSuggestion': suggestionRow,
  'knowledge.search': { access: ALL_ROLES },
};
