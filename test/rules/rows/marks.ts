import { INITIAL_VIEW_STATE } from '@nearhand/shared/marks';
import { ORG, type Actor, type RuleRow, type WriteCase } from '../table';

const PARTICIPANTS: Actor[] = ['owner', 'peer'];
const SHAPE = { kind: 'arrow', color: 'red', points: [0.1, 0.1, 0.5, 0.5], text: null };
const DRAWING = { ...SHAPE, sheet: { fileId: null, page: 1 } };

function createCallRow(
  path: string,
  { data, allow, allowed = [], denied = [], ...row }: Pick<RuleRow, 'name' | 'data' | 'validUpdate' | 'allow' | 'denied' | 'allowed'>,
): RuleRow {
  const sharedDenials: WriteCase[] = [
    { name: 'a record in a call of other people', create: { callId: 'other' } },
    { name: "a record under the peer's id", create: { authorId: 'peer' } },
    { name: 'an unknown format version', create: { formatVersion: 2 } },
  ];
  return {
    ...row,
    path,
    data: { formatVersion: 1, id: path.split('/')[1], orgId: ORG, callId: 'call', authorId: 'owner', createdAt: 1, ...data },
    existingDocuments: {
      'calls/call': { orgId: ORG, state: 'active', participantIds: PARTICIPANTS, joinedIds: PARTICIPANTS },
      'calls/other': { orgId: ORG, state: 'active', participantIds: ['expert'], joinedIds: ['expert'] },
    },
    where: [
      ['orgId', '==', ORG],
      ['callId', '==', 'call'],
    ],
    ownerField: 'authorId',
    allow: { get: PARTICIPANTS, list: PARTICIPANTS, create: ['owner'], ...allow },
    allowed: [{ name: 'a repeated identical write', update: { createdAt: 1 } }, ...allowed],
    denied: [...sharedDenials, ...denied],
  };
}

export const rows: RuleRow[] = [
  createCallRow('annotations/one', {
    data: { ...SHAPE, authorName: 'owner', subjectId: 'peer', frameCaptureId: 'frame', anchor: { x: 0.5, y: 0.5, z: 0 } },
    validUpdate: { color: 'blue' },
    allow: { delete: ['owner'] },
    allowed: [{ name: 'a mark on a frozen frame', create: { anchor: null } }],
    denied: [
      { name: 'an unknown colour', create: { color: 'pink' } },
      { name: 'more than 500 points', create: { points: Array(1002).fill(0.5) } },
      { name: 'text over 120 characters', create: { text: 'x'.repeat(121) } },
      { name: "another person's name", create: { authorName: 'peer' } },
    ],
  }),
  createCallRow('frameCaptures/one', {
    data: { width: 640, height: 480, jpegBase64: 'AAAA', subjectId: 'peer' },
    validUpdate: { jpegBase64: 'BBBB' },
    allow: {},
  }),
  createCallRow('whiteboardItems/one', {
    data: { kind: 'stroke', data: DRAWING },
    validUpdate: { kind: 'text' },
    allow: { delete: ['owner'] },
    allowed: [{ name: 'a PDF', create: { kind: 'pdf', data: { storageKey: `${ORG}/boards/call/a.pdf`, name: 'a.pdf' } } }],
    denied: [
      { name: "another organisation's file", create: { kind: 'pdf', data: { storageKey: 'elsewhere/boards/call/a.pdf', name: 'a.pdf' } } },
      { name: 'an unknown field in a drawing', create: { data: { ...DRAWING, extra: 1 } } },
    ],
  }),
  createCallRow('participantViews/call_owner', {
    data: INITIAL_VIEW_STATE,
    validUpdate: { clearedUntil: { peer: 5 } },
    allow: { update: ['owner'] },
    denied: [{ name: "taking over the other participant's view", actor: 'peer', update: { authorId: 'peer' } }],
  }),
];
