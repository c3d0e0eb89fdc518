import { createCall, EMPTY_SUBJECT } from '@nearhand/shared/reach';
import { MEMBERS, ORG, serverTimestamp, Timestamp, type Actor, type RuleRow } from '../table';

const PARTICIPANTS: Actor[] = ['owner', 'peer'];
const PAST_TIMESTAMP = Timestamp.fromMillis(1000);
const FUTURE_MS = Date.now() + 86_400_000;

const call = {
  ...createCall(
    'call1',
    { id: 'owner', name: 'owner', orgId: ORG, deviceId: 'phone' },
    { callees: [{ id: 'peer', name: 'peer' }], subject: EMPTY_SUBJECT },
    0,
  ),
  startedAt: serverTimestamp(),
};
const incomingCall = { ...call, hostId: 'peer', calleeIds: ['owner'] };
const party = {
  id: 'owner',
  orgId: ORG,
  status: 'joined',
  deviceId: 'phone',
  lowBandwidth: false,
  joinedAt: serverTimestamp(),
  changedAt: serverTimestamp(),
  seenAt: serverTimestamp(),
};
const request = {
  id: 'request1',
  orgId: ORG,
  fromId: 'peer',
  toId: 'owner',
  memberIds: PARTICIPANTS,
  note: 'Leak',
  state: 'pending',
  expiresAt: FUTURE_MS,
};
const thread = { id: 'thread1', orgId: ORG, memberIds: PARTICIPANTS, unread: {} };

const buildOwnerFilters = (field: string): RuleRow['where'] => [
  ['orgId', '==', ORG],
  [field, 'array-contains', 'owner'],
];
const buildStatusChange = (status: string) => ({
  status,
  changedAt: serverTimestamp(),
  seenAt: serverTimestamp(),
});
const buildRequestAnswer = (name: string, requestFields: object) => ({
  name,
  create: { requestId: 'request1', note: 'Leak' },
  existingDocuments: { 'callRequests/request1': { ...request, ...requestFields } },
});

export const rows: RuleRow[] = [
  {
    path: 'presence/owner',
    data: { id: 'owner', orgId: ORG, role: 'technician', state: 'online', lastSeen: serverTimestamp() },
    validUpdate: { state: 'busy', lastSeen: serverTimestamp() },
    ownerField: 'id',
    allow: { get: MEMBERS, list: MEMBERS, create: ['owner'], update: ['owner'] },
    denied: [
      { name: 'a client-chosen lastSeen', create: { lastSeen: Timestamp.fromMillis(FUTURE_MS) } },
      { name: 'an unknown state', create: { state: 'away' } },
    ],
  },
  {
    path: 'calls/call1',
    data: call,
    validUpdate: { state: 'ended' },
    existingDocuments: { 'calls/call1/parties/owner': party },
    where: buildOwnerFilters('participantIds'),
    ownerField: 'hostId',
    allow: { get: PARTICIPANTS, list: ['owner'], create: ['owner'] },
    denied: [
      { name: 'a call that starts active', create: { state: 'active' } },
      { name: 'a client-chosen startedAt', create: { startedAt: PAST_TIMESTAMP } },
      { name: 'a false caller name', create: { names: { owner: 'admin', peer: 'peer' } } },
      { name: 'a participant who is not a callee', create: { participantIds: ['owner', 'peer', 'admin'] } },
      {
        name: 'a call to oneself',
        create: { calleeIds: ['owner'], participantIds: ['owner', 'owner'], names: { owner: 'owner' } },
      },
      { name: 'a note without a request', create: { note: 'Leak' } },
      buildRequestAnswer('answering an expired request', { expiresAt: 1000 }),
      buildRequestAnswer('answering an accepted request', { state: 'accepted' }),
      buildRequestAnswer("answering another user's request", { toId: 'expert' }),
    ],
    allowed: [
      buildRequestAnswer('answering a pending request', {}),
      {
        name: 'a call about a run',
        create: {
          assetId: 'asset1',
          assetTag: 'PMP-014',
          runId: 'run1',
          job: { title: 'Bearing check', step: 2, answer: '85 °C' },
        },
      },
    ],
  },
  {
    name: "about an asset, without the host's party",
    path: 'calls/call1',
    data: { ...call, assetId: 'asset1' },
    validUpdate: { outcome: 'Fixed' },
    where: [
      ['orgId', '==', ORG],
      ['assetId', '==', 'asset1'],
    ],
    allow: { get: MEMBERS, list: MEMBERS },
  },
  {
    path: 'calls/call1/parties/owner',
    data: party,
    validUpdate: buildStatusChange('left'),
    existingDocuments: { 'calls/call1': incomingCall },
    where: [],
    ownerField: 'id',
    allow: { get: PARTICIPANTS, list: PARTICIPANTS, create: ['owner'], update: ['owner'] },
    denied: [
      {
        name: 'joining uninvited',
        create: {},
        existingDocuments: { 'calls/call1': { ...incomingCall, participantIds: ['peer', 'expert'] } },
      },
      {
        name: 'joining after the ring timeout',
        create: {},
        existingDocuments: { 'calls/call1': { ...incomingCall, startedAt: PAST_TIMESTAMP } },
      },
      {
        name: 'joining a cancelled call',
        create: {},
        existingDocuments: { 'calls/call1': { ...incomingCall, state: 'missed' } },
      },
      { name: 'a backdated joinedAt', create: { joinedAt: PAST_TIMESTAMP } },
      { name: 'declining after another device accepted', update: buildStatusChange('declined') },
      {
        name: 'accepting after another device accepted',
        stored: { joinedAt: PAST_TIMESTAMP },
        update: { ...party, deviceId: 'desktop' },
      },
      { name: 'rejoining after leaving', stored: { status: 'left' }, update: buildStatusChange('joined') },
    ],
    allowed: [
      { name: 'declining', create: { status: 'declined', joinedAt: null } },
      { name: 'a heartbeat', update: { seenAt: serverTimestamp() } },
      { name: 'a transfer to another device', update: { deviceId: 'desktop', seenAt: serverTimestamp() } },
      {
        name: 'rejoining after being added again',
        stored: { status: 'left', changedAt: PAST_TIMESTAMP },
        update: buildStatusChange('joined'),
        existingDocuments: {
          'calls/call1': { ...incomingCall, state: 'active', addedAt: { owner: FUTURE_MS } },
        },
      },
    ],
  },
  {
    path: 'callHistoryCursors/owner',
    data: { orgId: ORG, seenUpTo: 1 },
    validUpdate: { seenUpTo: 2 },
    allow: { get: ['owner'], create: ['owner'], update: ['owner'] },
  },
  {
    path: 'callRequests/request1',
    data: request,
    validUpdate: { state: 'accepted' },
    where: buildOwnerFilters('memberIds'),
    allow: { get: PARTICIPANTS, list: ['owner'] },
  },
  {
    path: 'threads/thread1',
    data: thread,
    validUpdate: { unread: { owner: 0 } },
    where: buildOwnerFilters('memberIds'),
    allow: { get: PARTICIPANTS, list: ['owner'] },
  },
  {
    path: 'threads/thread1/messages/message1',
    data: {
      id: 'message1',
      orgId: ORG,
      threadId: 'thread1',
      callId: null,
      senderId: 'owner',
      senderName: 'owner',
      text: 'Hello',
      sentAt: serverTimestamp(),
    },
    validUpdate: { text: 'Edited' },
    existingDocuments: { 'threads/thread1': thread },
    where: [],
    ownerField: 'senderId',
    allow: { get: PARTICIPANTS, list: PARTICIPANTS, create: ['owner'] },
    denied: [
      { name: 'an empty text', create: { text: '' } },
      { name: '2,001 characters', create: { text: 'x'.repeat(2001) } },
      { name: 'a false sender name', create: { senderName: 'admin' } },
      { name: 'a backdated sentAt', create: { sentAt: PAST_TIMESTAMP } },
    ],
    allowed: [
      { name: '2,000 Arabic characters', create: { text: 'م'.repeat(2000) } },
      { name: '2,000 UTF-16 code units of emoji', create: { text: '👍'.repeat(1000) } },
    ],
  },
  {
    path: 'threads/thread1/receipts/owner',
    data: { id: 'owner', orgId: ORG, deliveredUpTo: 20, readUpTo: 10, deliveredAt: serverTimestamp() },
    validUpdate: { readUpTo: 20, deliveredAt: serverTimestamp() },
    existingDocuments: { 'threads/thread1': thread },
    where: [],
    ownerField: 'id',
    allow: { get: PARTICIPANTS, list: PARTICIPANTS, create: ['owner'], update: ['owner'] },
    denied: [
      { name: 'a decreasing readUpTo', update: { readUpTo: 5, deliveredAt: serverTimestamp() } },
      { name: 'a receipt for future messages', create: { deliveredUpTo: FUTURE_MS } },
    ],
  },
  ...['pushTokens', 'pushLog', 'latestCallRequests'].map((collection) => ({
    path: `${collection}/entry1`,
    data: { orgId: ORG, userId: 'owner' },
    validUpdate: { userId: 'peer' },
    allow: {},
  })),
];
