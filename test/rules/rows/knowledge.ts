import { MEMBERS, ORG, type Actor, type RuleRow } from '../table';

const EDITORS: Actor[] = ['author', 'admin'];
const READERS_BY_STATE = { processing: EDITORS, failed: EDITORS, review: EDITORS, published: MEMBERS };

const itemRows = Object.entries(READERS_BY_STATE).map(([state, readers]): RuleRow => ({
  name: state,
  path: 'knowledgeItems/one',
  data: { orgId: ORG, state, title: 'Pump manual', createdBy: 'owner' },
  validUpdate: { state: 'published', title: 'Renamed' },
  where: [
    ['orgId', '==', ORG],
    ['state', '==', state],
  ],
  allow: { get: readers, list: readers },
}));

const chunkRows = (['review', 'published'] as const).map((state): RuleRow => ({
  name: `item in state ${state}`,
  path: 'knowledgeChunks/one_0',
  data: { orgId: ORG, itemId: 'one', index: 0, passages: [] },
  validUpdate: { passages: [{ text: 'Forged' }] },
  existingDocuments: { 'knowledgeItems/one': { orgId: ORG, state } },
  where: [
    ['itemId', '==', 'one'],
    ['index', 'in', [0, 1]],
  ],
  allow: { get: READERS_BY_STATE[state], list: READERS_BY_STATE[state] },
}));

export const rows: RuleRow[] = [
  ...itemRows,
  {
    name: 'listed without a state filter',
    path: 'knowledgeItems/one',
    data: { orgId: ORG, state: 'published' },
    validUpdate: { state: 'review' },
    allow: { get: MEMBERS, list: EDITORS },
  },
  ...chunkRows,
  {
    path: 'knowledgeSuggestions/one',
    data: { orgId: ORG, itemId: 'one', rank: 0, instructionId: null },
    validUpdate: { instructionId: 'forged' },
    allow: { get: EDITORS, list: EDITORS },
  },
  {
    path: `knowledgeIndexes/${ORG}/knowledgeIndexEntries/one`,
    data: { weights: { pump: 1 } },
    validUpdate: { weights: { pump: 9 } },
    where: [],
    allow: {},
  },
];
