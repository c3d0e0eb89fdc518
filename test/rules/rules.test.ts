import { readFileSync } from 'node:fs';
import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  query,
  setDoc,
  setLogLevel,
  updateDoc,
  where,
  writeBatch,
  type Firestore,
} from 'firebase/firestore/lite';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { findInSources } from '../../dev/checks/find-in-sources';
import { LOOPBACK, TEST_PORTS } from '../../dev/stack/addresses';
import { ACTORS, ORG, VERBS, type Actor, type RuleRow, type Verb, type WriteCase } from './table';

const projectId = 'demo-rules-table';
const rules = readFileSync('firestore.rules', 'utf8');
const rows = Object.values(
  import.meta.glob<RuleRow[]>('./rows/*.ts', { eager: true, import: 'rows' }),
).flat();

type TestActor = Actor | 'demoted';
const ALL_ACTORS = [...Object.keys(ACTORS), 'signedOut', 'removedOwner', 'demoted'] as TestActor[];

function getToken(actor: TestActor | 'server') {
  if (actor === 'signedOut') return undefined;
  // The emulator bypasses all rules for the literal token "owner".
  if (actor === 'server') return 'owner';
  if (actor === 'demoted') return { sub: actor, ...ACTORS.admin };
  return actor === 'removedOwner' ? { sub: 'owner', ...ACTORS.owner } : { sub: actor, ...ACTORS[actor] };
}

const clients = new Map<string, Firestore>();
function getClient(actor: TestActor | 'server') {
  const existing = clients.get(actor);
  if (existing) return existing;
  const db = getFirestore(initializeApp({ projectId }, actor));
  connectFirestoreEmulator(db, LOOPBACK, TEST_PORTS.firestore, { mockUserToken: getToken(actor) });
  clients.set(actor, db);
  return db;
}

let seededPaths: string[] = [];

/** Resets the database to the actors' user documents plus `documents`. */
async function seedDatabase(actor: TestActor, documents: Record<string, object | null>) {
  const users = Object.entries({ ...ACTORS, demoted: ACTORS.technician }).map(([id, claims]) => [
    `users/${id}`,
    { id, name: id, ...claims, active: true },
  ]);
  const documentsByPath = {
    ...Object.fromEntries(seededPaths.map((path) => [path, null])),
    ...Object.fromEntries(users),
    ...documents,
  };
  if (actor === 'removedOwner' && documentsByPath['users/owner'])
    documentsByPath['users/owner'] = { ...documentsByPath['users/owner'], active: false };
  const batch = writeBatch(getClient('server'));
  for (const [path, data] of Object.entries(documentsByPath)) {
    if (data) batch.set(doc(getClient('server'), path), data);
    else batch.delete(doc(getClient('server'), path));
  }
  await batch.commit();
  seededPaths = Object.keys(documents);
}

async function isAllowed(row: RuleRow, actor: TestActor, verb: Verb, variation: Partial<WriteCase> = {}) {
  await seedDatabase(actor, {
    ...row.existingDocuments,
    ...variation.existingDocuments,
    [row.path]: verb === 'create' ? null : { ...row.data, ...variation.stored },
  });
  const target = doc(getClient(actor), row.path);
  const filters = (row.where ?? [['orgId', '==', ORG]]).map(([field, op, value]) => where(field, op, value));
  const attempts = {
    get: () => getDoc(target),
    list: () => getDocs(query(collection(getClient(actor), target.parent.path), ...filters)),
    create: () => setDoc(target, { ...row.data, ...variation.create }),
    update: () => updateDoc(target, variation.update ?? row.validUpdate),
    delete: () => deleteDoc(target),
  };
  try {
    await attempts[verb]();
    return true;
  } catch (error) {
    if ((error as { code?: string }).code === 'permission-denied') return false;
    throw error;
  }
}

function buildForgedWrites(row: RuleRow): WriteCase[] {
  const forged = {
    orgId: 'elsewhere',
    role: 'admin',
    plan: 'unlimited',
    unknownField: 1,
    ...(row.ownerField && { [row.ownerField]: 'technician' }),
  };
  return (['create', 'update'] as const).flatMap((verb) => {
    const actor = row.allow[verb]?.[0];
    const valid = verb === 'update' ? row.validUpdate : {};
    return actor
      ? Object.entries(forged).map(([field, value]) => ({
          name: `${verb} with a forged ${field}`,
          actor,
          [verb]: { ...valid, [field]: value },
        }))
      : [];
  });
}

let environment: RulesTestEnvironment;
beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId,
    firestore: { rules, host: LOOPBACK, port: TEST_PORTS.firestore },
  });
  await environment.clearFirestore();
});
afterAll(async () => {
  await Promise.all([...clients.values()].map(({ app }) => deleteApp(app)));
  await environment.cleanup();
});

test.each([
  ['has rules', rules.match(/(?<=match \S*\/)\w+(?=\/\{\w+\} \{)/g) ?? []],
  ['the server uses', findInSources(['apps/functions/src'], /(?<=\.(collection|doc)\(\s*['`])\w+/g)],
])('every collection that %s has a row', (_description, collections: string[]) => {
  const covered = rows.flatMap(({ path }) => path.split('/').filter((_, index) => index % 2 === 0));
  expect(collections).toContain('users');
  expect(collections.filter((name) => !covered.includes(name))).toEqual([]);
});

describe.each(rows.map((row) => [`${row.path} ${row.name ?? ''}`.trim(), row] as const))(
  '%s',
  (_title, row) => {
    test.each(VERBS)('%s', async (verb) => {
      const expectedActors: TestActor[] = row.allow[verb] ?? [];
      const allowed = [];
      for (const actor of ALL_ACTORS) if (await isAllowed(row, actor, verb)) allowed.push(actor);
      expect(allowed).toEqual(
        ALL_ACTORS.filter((actor) => expectedActors.includes(actor === 'demoted' ? 'technician' : actor)),
      );
    });

    const isWriteAllowed = (write: WriteCase) =>
      isAllowed(row, write.actor ?? 'owner', write.create ? 'create' : 'update', write);
    for (const write of [...buildForgedWrites(row), ...(row.denied ?? [])]) {
      test(`denies ${write.name}`, async () => expect(await isWriteAllowed(write)).toBe(false));
    }
    for (const write of row.allowed ?? []) {
      test(`allows ${write.name}`, async () => expect(await isWriteAllowed(write)).toBe(true));
    }
  },
);
