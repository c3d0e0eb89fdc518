import { FEATURE_MODULES } from '@nearhand/functions/feature-modules';
import type { AppError, Operation, Role } from '@nearhand/shared/core';
import { beforeAll, describe, expect, test } from 'vitest';
import { callOperation, DEMO_PASSWORD, fetchIdToken } from '../../dev/seed/emulator-client';
import { createPlant, type Plant } from '../../dev/seed/plant';
import { ALL_ROLES, type AccessRow, type AccessRows } from './access-table';

const rows: AccessRows = Object.assign(
  {},
  ...Object.values(import.meta.glob('./access/*.ts', { eager: true, import: 'rows' })),
);
const operations = FEATURE_MODULES.flatMap(({ handlers }) => handlers.map(({ operation }) => operation));

let otherPlant: Plant;
const callers: Record<string, { token?: string; role?: Role }> = { signedOut: {} };

beforeAll(async () => {
  otherPlant = await createPlant();
  for (const role of ALL_ROLES)
    callers[role] = { role, token: await fetchIdToken(otherPlant.people[role].email) };

  // These tokens are issued first, and still claim the old role afterwards.
  const { people, db, auth, orgId } = await createPlant();
  callers.removed = { token: await fetchIdToken(people.author.email) };
  callers.demoted = { token: await fetchIdToken(people.admin.email), role: 'technician' };
  await db.doc(`users/${people.author.id}`).update({ active: false });
  await db.doc(`users/${people.admin.id}`).update({ role: 'technician' });

  await auth.createUser({ email: `stranger@${orgId}.test`, password: DEMO_PASSWORD, emailVerified: true });
  callers.stranger = { token: await fetchIdToken(`stranger@${orgId}.test`) };
});

const getOutcome = (operation: Operation, input: unknown, token?: string) =>
  callOperation(operation, input, { token }).then(
    () => 'done',
    (error: AppError) => error.kind ?? error.message,
  );

/** Input is validated after authorization, so `invalid-argument` proves that the caller was authorized. */
function getExpectedOutcome({ access }: AccessRow, { token, role }: (typeof callers)[string]) {
  if (access === 'anyone') return 'invalid-argument';
  if (!token) return 'unauthenticated';
  return access === 'signed-in' || (role && access.includes(role)) ? 'invalid-argument' : 'permission-denied';
}

test('every operation has a row', () => {
  expect(Object.keys(rows).sort()).toEqual(operations.map(({ name }) => name).sort());
});

describe.each(operations.map((operation) => [operation.name, operation] as const))(
  '%s',
  (name, operation) => {
    const row = rows[name] ?? { access: [] };
    const { createInput, nonOwners = [] } = row;

    test('admits only its callers, and validates its input', async () => {
      for (const [callerName, caller] of Object.entries(callers)) {
        expect(await getOutcome(operation, { unknownField: 1 }, caller.token), callerName).toBe(
          getExpectedOutcome(row, caller),
        );
      }
    });

    if (!createInput) return;
    test("refuses another organisation's or another person's record", async () => {
      const plant = await createPlant();
      const input = await createInput(plant);
      for (const { email } of [
        ...ALL_ROLES.map((role) => otherPlant.people[role]),
        ...nonOwners.map((person) => plant.people[person]),
      ]) {
        expect(['not-found', 'permission-denied'], email).toContain(
          await getOutcome(operation, input, await fetchIdToken(email)),
        );
      }
    });
  },
);
