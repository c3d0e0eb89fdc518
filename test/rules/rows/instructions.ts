import { MEMBERS, ORG, type Actor, type RuleRow } from '../table';

const EDITORS: Actor[] = ['author', 'admin'];

function createInstructionRow(state: string, readers: Actor[]): RuleRow {
  return {
    name: state,
    path: 'instructions/one',
    data: { orgId: ORG, title: 'Bearing check', state },
    validUpdate: { title: 'Renamed' },
    where: [
      ['orgId', '==', ORG],
      ['state', '==', state],
    ],
    allow: { get: readers, list: readers },
  };
}

function createVersionRow(path: string, published: boolean): RuleRow {
  const readers = published ? MEMBERS : EDITORS;
  return {
    name: published ? 'published' : 'draft',
    path,
    data: { orgId: ORG, instructionId: 'one', version: 1, published },
    validUpdate: { published: !published },
    where: [
      ['orgId', '==', ORG],
      ['published', '==', published],
    ],
    allow: { get: readers, list: readers },
  };
}

export const rows: RuleRow[] = [
  createInstructionRow('published', MEMBERS),
  createInstructionRow('archived', MEMBERS),
  createInstructionRow('draft', EDITORS),
  {
    path: `instructionCatalogs/${ORG}`,
    data: { orgId: ORG, sequence: 1 },
    validUpdate: { sequence: 0 },
    allow: {},
  },
  createVersionRow('instructionVersions/one_v1', true),
  createVersionRow('instructionVersions/one_v1', false),
  createVersionRow('instructionSteps/one_v1_0', true),
  createVersionRow('instructionSteps/one_v1_0', false),
];
