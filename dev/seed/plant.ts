import { randomBytes } from 'node:crypto';
import { buildSearchTokens, type Operation, type Role, type User } from '@nearhand/shared/core';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { z } from 'zod';
import { TEST_PORTS, type Ports } from '../stack/addresses';
import { callOperation, DEMO_PASSWORD, getEmulatorAdmin, fetchIdToken } from './emulator-client';

const PEOPLE = {
  technician: { name: 'Demo Technician', role: 'technician', skills: ['Pumps'] },
  technician2: { name: 'Demo Technician 2', role: 'technician', skills: [] },
  expert: { name: 'Demo Expert', role: 'expert', skills: ['Pumps', 'Seals'] },
  expert2: { name: 'Demo Expert 2', role: 'expert', skills: ['Electrical', 'Controls'] },
  author: { name: 'Demo Author', role: 'author', skills: [] },
  admin: { name: 'Demo Admin', role: 'admin', skills: [] },
} satisfies Record<string, { name: string; role: Role; skills: string[] }>;

export type Person = keyof typeof PEOPLE;
export const PERSONS = Object.keys(PEOPLE) as Person[];

/** An organisation on the emulators, with a login for each role. */
export interface Plant {
  orgId: string;
  people: Record<Person, User>;
  ports: Ports;
  db: Firestore;
  auth: Auth;
  invokeAs<Input extends z.ZodType, Output>(
    person: Person,
    operation: Operation<Input, Output>,
    input: z.input<Input>,
  ): Promise<Output>;
}

interface PlantOptions {
  orgId?: string;
  name?: string;
  ports?: Ports;
}

/** `orgId` defaults to a random id, which isolates tests that share the emulators. */
export async function createPlant({
  orgId = `org${randomBytes(5).toString('hex')}`,
  name = 'Demo Plant',
  ports = TEST_PORTS,
}: PlantOptions = {}): Promise<Plant> {
  const { db, auth } = getEmulatorAdmin(ports);
  const createdAt = Date.now();
  await db.doc(`organisations/${orgId}`).set({ id: orgId, name, createdAt });

  async function createUser(person: Person): Promise<[Person, User]> {
    const id = `${orgId}-${person}`;
    const email = `${person}@${orgId}.test`;
    const user: User = {
      id,
      orgId,
      email,
      ...PEOPLE[person],
      language: 'en',
      active: true,
      searchTokens: buildSearchTokens(PEOPLE[person].name, email, ...PEOPLE[person].skills),
      createdAt,
    };
    await auth.deleteUsers([id]);
    await auth.createUser({ uid: id, email, emailVerified: true, password: DEMO_PASSWORD });
    await auth.setCustomUserClaims(id, { orgId, role: user.role });
    await db.doc(`users/${id}`).set(user);
    return [person, user];
  }
  const people = Object.fromEntries(await Promise.all(PERSONS.map(createUser))) as Record<Person, User>;

  return {
    orgId,
    people,
    ports,
    db,
    auth,
    invokeAs: async (person, operation, input) =>
      callOperation(operation, input, { token: await fetchIdToken(people[person].email, ports), ports }),
  };
}
