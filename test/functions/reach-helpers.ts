import { randomUUID } from 'node:crypto';
import type { ReachContext } from '@nearhand/functions/reach/reach-context.types';
import { registerPushAddress } from '@nearhand/shared/reach';
import { vi } from 'vitest';
import { fetchPushesTo } from '../../dev/harness/reach';
import type { Person, Plant } from '../../dev/seed/plant';

export const POLL_OPTIONS = { timeout: 40_000, interval: 100 };

/** Runs server code in the test process, against the emulator's Firestore and mocks for everything else. */
export function createMockContext({ db }: Plant) {
  return {
    db,
    now: vi.fn(Date.now),
    settings: { APP_URL: 'https://plant.test' },
    mailer: { send: vi.fn<ReachContext['mailer']['send']>(async () => undefined) },
    enqueueTask: vi.fn<ReachContext['enqueueTask']>(async () => undefined),
    sendPush: vi.fn<ReachContext['sendPush']>(async () => 'sent'),
  } satisfies ReachContext;
}

export async function readDocument({ db }: Plant, path: string) {
  return (await db.doc(path).get()).data();
}

export async function registerDevice(plant: Plant, person: Person, token: string = randomUUID()) {
  await plant.invokeAs(person, registerPushAddress, { address: { platform: 'android', token } });
  return token;
}

export async function fetchNotifications(token: string) {
  return (await fetchPushesTo(token)).map(({ notification }) => notification);
}
