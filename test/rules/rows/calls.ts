import { ORG, serverTimestamp, Timestamp, type Actor, type RuleRow, type WriteCase } from '../table';

const PARTICIPANTS: Actor[] = ['owner', 'peer'];
const call = { orgId: ORG, participantIds: PARTICIPANTS, joinedIds: PARTICIPANTS, state: 'active' };
const liveCall = { 'calls/one': call };
const endedCall = { 'calls/one': { ...call, state: 'ended' } };
const participantsRead = { get: PARTICIPANTS, list: PARTICIPANTS };

function createControlRow(
  collection: string,
  ownerField: 'controllerId' | 'targetId',
  extra: { data?: object; denied?: WriteCase[]; allowed?: WriteCase[] } = {},
): RuleRow {
  const [controllerId, targetId] = ownerField === 'controllerId' ? ['owner', 'peer'] : ['peer', 'owner'];
  const id = `one_${controllerId}_${targetId}_flashlight`;
  return {
    path: `${collection}/${id}`,
    data: {
      id,
      orgId: ORG,
      callId: 'one',
      controllerId,
      targetId,
      scope: 'flashlight',
      requestId: 'first',
      at: serverTimestamp(),
      ...extra.data,
    },
    validUpdate: { requestId: 'second', at: serverTimestamp() },
    existingDocuments: liveCall,
    where: [
      ['orgId', '==', ORG],
      ['callId', '==', 'one'],
    ],
    allow: { ...participantsRead, create: ['owner'], update: ['owner'] },
    ownerField,
    denied: [
      { name: 'a scope that differs from the document ID', create: { scope: 'camera' } },
      {
        name: 'swapping the controller and the target',
        actor: 'peer',
        update: { controllerId: targetId, targetId: controllerId, at: serverTimestamp() },
      },
      {
        name: 'a counterpart outside the call',
        create: {},
        existingDocuments: { 'calls/one': { ...call, participantIds: ['owner', 'expert'] } },
      },
      { name: 'creating it after the call has ended', create: {}, existingDocuments: endedCall },
      ...(extra.denied ?? []),
    ],
    allowed: extra.allowed,
  };
}

export const rows: RuleRow[] = [
  {
    path: 'calls/one/signals/endpoint',
    data: {
      orgId: ORG,
      endpointId: 'endpoint',
      userId: 'owner',
      generation: 0,
      handshakes: {},
      expiresAt: Timestamp.fromMillis(1),
    },
    validUpdate: { generation: 1 },
    existingDocuments: liveCall,
    where: [],
    allow: { ...participantsRead, create: ['owner'], update: ['owner'], delete: ['owner'] },
    ownerField: 'userId',
    denied: [
      { name: "taking over another participant's endpoint", actor: 'peer', update: { userId: 'peer' } },
      { name: 'signalling after the call has ended', create: {}, existingDocuments: endedCall },
    ],
  },
  {
    path: 'calls/one/messages/message',
    data: {
      id: 'message',
      orgId: ORG,
      threadId: null,
      callId: 'one',
      senderId: 'owner',
      senderName: 'owner',
      text: 'Hello',
      sentAt: serverTimestamp(),
    },
    validUpdate: { text: 'Edited' },
    existingDocuments: liveCall,
    where: [],
    allow: { ...participantsRead, create: ['owner'] },
    ownerField: 'senderId',
    denied: [
      { name: 'text over 2000 characters', create: { text: 'x'.repeat(2001) } },
      { name: 'a callId that differs from the path', create: { callId: 'other' } },
      {
        name: 'a late message from a user who never joined',
        create: {},
        existingDocuments: { 'calls/one': { ...call, state: 'ended', joinedIds: ['peer'] } },
      },
    ],
    allowed: [
      {
        name: 'a queued message that arrives after the call has ended',
        create: {},
        existingDocuments: endedCall,
      },
    ],
  },
  createControlRow('remoteControlRequests', 'controllerId'),
  createControlRow('remoteControlDenials', 'targetId'),
  createControlRow('remoteControlGrants', 'targetId', {
    data: { state: 'granted' },
    denied: [
      { name: 'an unknown state', create: { state: 'requested' } },
      {
        name: 'the controller restoring a revoked grant',
        actor: 'peer',
        stored: { state: 'revoked' },
        update: { state: 'granted', at: serverTimestamp() },
      },
    ],
    allowed: [
      {
        name: 'revoking after the call has ended',
        update: { state: 'revoked', at: serverTimestamp() },
        existingDocuments: endedCall,
      },
    ],
  }),
];
