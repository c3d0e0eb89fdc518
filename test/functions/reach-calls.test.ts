import { checkCall } from '@nearhand/functions/reach/call-sync';
import { addToCall, PARTY_TIMEOUT_MS, RING_TIMEOUT_MS, saveCallOutcome } from '@nearhand/shared/reach';
import { Timestamp } from 'firebase-admin/firestore';
import { beforeAll, expect, test } from 'vitest';
import { createPlant, type Person, type Plant } from '../../dev/seed/plant';
import { seedCall } from '../../dev/seed/reach';
import {
  createMockContext,
  fetchNotifications,
  POLL_OPTIONS,
  readDocument,
  registerDevice,
} from './reach-helpers';

let plant: Plant;
beforeAll(async () => void (plant = await createPlant()));

const readCall = (callId: string) => readDocument(plant, `calls/${callId}`);
const addParticipant = (callId: string, person: Person) =>
  plant.invokeAs('expert', addToCall, { callId, userId: plant.people[person].id });

async function joinCall(callId: string, person: Person) {
  const { id, orgId } = plant.people[person];
  const now = Timestamp.now();
  await plant.db
    .doc(`calls/${callId}/parties/${id}`)
    .set({
      id,
      orgId,
      status: 'joined',
      deviceId: 'phone',
      lowBandwidth: false,
      joinedAt: now,
      changedAt: now,
      seenAt: now,
    });
}

async function createRingingCall(startedAt = Date.now()) {
  const { id } = await seedCall(plant, { state: 'ringing', startedAt });
  await joinCall(id, 'technician');
  return id;
}

async function createActiveCall() {
  const callId = await createRingingCall();
  await joinCall(callId, 'expert');
  await expect.poll(() => readCall(callId), POLL_OPTIONS).toMatchObject({ state: 'active' });
  return callId;
}

test("an unanswered call becomes missed with no further write from the caller's app", async () => {
  const callId = await createRingingCall(Date.now() - RING_TIMEOUT_MS + 2000);
  await expect
    .poll(() => readCall(callId), POLL_OPTIONS)
    .toMatchObject({ state: 'missed', endReason: 'no-answer', missedIds: [plant.people.expert.id] });
});

test.each([
  ['incoming-call', 0, 'Demo Technician is calling'],
  ['missed-call', RING_TIMEOUT_MS, 'Missed call from Demo Technician'],
])('the callee receives a push of kind %s', async (kind, ageMs, title) => {
  const token = await registerDevice(plant, 'expert');
  const callId = await createRingingCall(Date.now() - ageMs);
  await expect
    .poll(() => fetchNotifications(token), POLL_OPTIONS)
    .toContainEqual(expect.objectContaining({ kind, title, path: 'calls', tag: `call-${callId}` }));
});

test('checkCall reschedules itself while the call is active', async () => {
  const callId = await createActiveCall();
  const context = createMockContext(plant);
  await checkCall(context, { callId, dueAt: 0, recurring: true });
  expect(context.enqueueTask).toHaveBeenCalledExactlyOnceWith(
    'checkCall',
    expect.objectContaining({ callId, recurring: true }),
    61,
  );
});

test('checkCall ends a call whose heartbeats have stopped', async () => {
  const callId = await createActiveCall();
  const context = createMockContext(plant);
  context.now.mockReturnValue(Date.now() + PARTY_TIMEOUT_MS + 1000);
  await checkCall(context, { callId, dueAt: 0, recurring: true });
  expect(await readCall(callId)).toMatchObject({ state: 'ended', endReason: 'lost' });
});

test('addToCall makes a colleague a participant', async () => {
  const callId = await createActiveCall();
  await addParticipant(callId, 'expert2');
  expect((await readCall(callId))?.participantIds).toContain(plant.people.expert2.id);
});

test('addToCall rejects a fifth participant', async () => {
  const callId = await createActiveCall();
  await addParticipant(callId, 'expert2');
  await addParticipant(callId, 'author');
  await expect(addParticipant(callId, 'admin')).rejects.toMatchObject({
    messageKey: 'reach.errors.callFull',
  });
});

test('addToCall rejects an ended call', async () => {
  const { id } = await seedCall(plant);
  await expect(addParticipant(id, 'expert2')).rejects.toMatchObject({ messageKey: 'reach.errors.callOver' });
});

test('a participant saves the outcome after the call', async () => {
  const { id: callId } = await seedCall(plant);
  await plant.invokeAs('expert', saveCallOutcome, { callId, outcome: ' Seal replaced ' });
  expect((await readCall(callId))?.outcome).toBe('Seal replaced');
});

test('a callee who never joined cannot save the outcome', async () => {
  const { id: callId } = await seedCall(plant, { state: 'missed' });
  await expect(plant.invokeAs('expert', saveCallOutcome, { callId, outcome: 'Fixed' })).rejects.toMatchObject(
    { kind: 'permission-denied' },
  );
});
