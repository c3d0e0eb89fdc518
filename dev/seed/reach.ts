import { randomUUID } from 'node:crypto';
import { createCall, EMPTY_SUBJECT, openThread, type Call } from '@nearhand/shared/reach';
import { Timestamp } from 'firebase-admin/firestore';
import { getDemoAssetId } from './assets';
import type { Person, Plant } from './plant';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

/** Stores a call without party documents. By default it was answered an hour ago and lasted four minutes. */
export async function seedCall(
  plant: Plant,
  {
    host = 'technician',
    callee = 'expert',
    ...fields
  }: { host?: Person; callee?: Person } & Partial<Call> = {},
): Promise<Call> {
  const startedAt = fields.startedAt ?? Date.now() - HOUR_MS;
  const ringingCall = createCall(
    fields.id ?? randomUUID(),
    { ...plant.people[host], deviceId: 'seed' },
    { callees: [plant.people[callee]], subject: EMPTY_SUBJECT },
    startedAt,
  );
  const answeredFields = { joinedIds: ringingCall.participantIds, answeredAt: startedAt + 5000 };
  const fieldsByState: Record<Call['state'], Partial<Call>> = {
    ringing: {},
    active: answeredFields,
    ended: { ...answeredFields, endReason: 'hung-up', endedAt: answeredFields.answeredAt + 4 * MINUTE_MS },
    missed: { endReason: 'no-answer', missedIds: ringingCall.calleeIds, endedAt: startedAt + 45_000 },
    declined: { endReason: 'declined', endedAt: startedAt + 5000 },
  };
  const state = fields.state ?? 'ended';
  const call: Call = { ...ringingCall, ...fieldsByState[state], state, ...fields };
  await plant.db.doc(`calls/${call.id}`).set({ ...call, startedAt: Timestamp.fromMillis(startedAt) });
  return call;
}

export interface SeedMessage {
  sender: Person;
  text: string;
  sentAt: number;
}

/** Opens the thread between `members` and stores `messages` in it. Returns the thread ID. */
export async function seedThread(
  plant: Plant,
  [first, second]: [Person, Person],
  messages: SeedMessage[] = [],
): Promise<string> {
  const { threadId } = await plant.invokeAs(first, openThread, { userId: plant.people[second].id });
  const batch = plant.db.batch();
  for (const { sender, text, sentAt } of messages) {
    const reference = plant.db.collection(`threads/${threadId}/messages`).doc();
    const { id: senderId, name: senderName } = plant.people[sender];
    batch.create(reference, {
      id: reference.id,
      orgId: plant.orgId,
      threadId,
      callId: null,
      senderId,
      senderName,
      text,
      sentAt: Timestamp.fromMillis(sentAt),
    });
  }
  await batch.commit();
  return threadId;
}

export async function seedReach(plant: Plant): Promise<void> {
  const now = Date.now();
  await seedCall(plant, {
    startedAt: now - 26 * HOUR_MS,
    assetId: getDemoAssetId(plant),
    assetTag: 'PMP-014',
    outcome: 'Drive-end bearing regreased. Check its temperature on the next round.',
  });
  await seedCall(plant, { host: 'technician2', state: 'missed', startedAt: now - 5 * HOUR_MS });
  await seedThread(
    plant,
    ['technician', 'expert'],
    [
      { sender: 'technician', text: 'PMP-014 is quieter since we regreased it.', sentAt: now - 3 * HOUR_MS },
      {
        sender: 'expert',
        text: 'Good. Run the bearing check today and call me if it is above 80 °C.',
        sentAt: now - 3 * HOUR_MS + 4 * MINUTE_MS,
      },
    ],
  );
  const { id, orgId, role } = plant.people.expert2;
  await plant.db
    .doc(`presence/${id}`)
    .set({ id, orgId, role, state: 'offline', lastSeen: Timestamp.fromMillis(now - 3 * HOUR_MS) });
}
