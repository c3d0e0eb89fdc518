import {
  MAX_FILE_BYTES,
  MEDIA_DIRECTORIES,
  removeMedia,
  signDownloads,
  signUpload,
} from '@nearhand/shared/offline';
import { beforeAll, describe, expect, test } from 'vitest';
import { createAsset } from '../../dev/seed/assets';
import { createDraftInstruction, publishInstruction } from '../../dev/seed/instructions';
import { buildSteps } from '../../dev/seed/demo-instructions';
import { getFileStore, seedCapture } from '../../dev/seed/offline';
import { createPlant, PERSONS, type Person, type Plant } from '../../dev/seed/plant';
import { seedCall } from '../../dev/seed/reach';

type FileAction = 'read' | 'upload' | 'remove';

interface SigningRow extends Record<FileAction, Person[]> {
  name: string;
  createKey: () => Promise<string>;
}

const EDITORS: Person[] = ['author', 'admin'];
const PARTICIPANTS: Person[] = ['technician', 'expert'];

let plant: Plant;
let otherPlant: Plant;
beforeAll(async () => {
  [plant, otherPlant] = await Promise.all([createPlant(), createPlant()]);
});

async function isAllowed(callerPlant: Plant, person: Person, action: FileAction, key: string) {
  if (action === 'read')
    return (await callerPlant.invokeAs(person, signDownloads, { keys: [key] })).urls[0] !== null;
  try {
    if (action === 'upload') await callerPlant.invokeAs(person, signUpload, { key, size: 1000 });
    else await callerPlant.invokeAs(person, removeMedia, { key });
    return true;
  } catch (error) {
    expect(error).toMatchObject({ kind: 'permission-denied' });
    return false;
  }
}

const createCaptureKey = async (fields?: Parameters<typeof seedCapture>[1]) =>
  (await seedCapture(plant, fields)).storageKey;

async function createBoardKey(state: 'active' | 'ended') {
  const call = await seedCall(plant, { state, startedAt: Date.now() });
  return `${plant.orgId}/boards/${call.id}/drawing.pdf`;
}

async function createKnowledgeKey(state: 'review' | 'published') {
  const reference = plant.db.collection('knowledgeItems').doc();
  const storageKey = `${plant.orgId}/knowledge/${reference.id}/source.pdf`;
  await reference.set({
    orgId: plant.orgId,
    state,
    storageKey,
    playbackKey: null,
    thumbnailKey: null,
    chapters: [],
    frames: [],
  });
  return storageKey;
}

const ROWS: SigningRow[] = [
  {
    name: 'captures: queued',
    createKey: () => createCaptureKey({ runId: 'run' }),
    read: PERSONS,
    upload: ['technician'],
    remove: [],
  },
  {
    name: 'captures: done',
    createKey: () => createCaptureKey({ runId: 'run', uploadState: 'done' }),
    read: PERSONS,
    upload: [],
    remove: [],
  },
  {
    name: 'captures: of a private call',
    createKey: async () => createCaptureKey({ callId: (await seedCall(plant)).id }),
    read: PARTICIPANTS,
    upload: ['technician'],
    remove: [],
  },
  {
    name: 'captures: without a document',
    createKey: async () => `${plant.orgId}/captures/missing/photo.jpg`,
    read: [],
    upload: [],
    remove: [],
  },
  {
    name: "captures: not the document's storageKey",
    createKey: async () => (await createCaptureKey()).replace('photo.jpg', 'other.jpg'),
    read: [],
    upload: [],
    remove: [],
  },
  {
    name: 'instructions: draft',
    createKey: async () => `${plant.orgId}/instructions/${await createDraftInstruction(plant)}/step.jpg`,
    read: EDITORS,
    upload: EDITORS,
    remove: [],
  },
  {
    name: 'instructions: published',
    async createKey() {
      const storageKey = `${plant.orgId}/instructions/${plant.orgId}-published/step.jpg`;
      await getFileStore(plant).write(storageKey, Buffer.from('photo'));
      await publishInstruction(plant, {
        id: `${plant.orgId}-published`,
        steps: buildSteps([{ title: 'Look', media: [{ kind: 'photo', storageKey }] }]),
      });
      return storageKey;
    },
    read: PERSONS,
    upload: EDITORS,
    remove: [],
  },
  {
    name: 'assets: photo',
    createKey: async () => `${plant.orgId}/assets/${(await createAsset(plant)).id}/photo.jpg`,
    read: PERSONS,
    upload: EDITORS,
    remove: EDITORS,
  },
  {
    name: 'boards: of an active call',
    createKey: () => createBoardKey('active'),
    read: PARTICIPANTS,
    upload: PARTICIPANTS,
    remove: [],
  },
  {
    name: 'boards: of an ended call',
    createKey: () => createBoardKey('ended'),
    read: PARTICIPANTS,
    upload: [],
    remove: [],
  },
  {
    name: 'knowledge: before the item exists',
    createKey: async () => `${plant.orgId}/knowledge/new/source.pdf`,
    read: EDITORS,
    upload: EDITORS,
    remove: EDITORS,
  },
  {
    name: 'knowledge: in review',
    createKey: () => createKnowledgeKey('review'),
    read: EDITORS,
    upload: [],
    remove: [],
  },
  {
    name: 'knowledge: published',
    createKey: () => createKnowledgeKey('published'),
    read: PERSONS,
    upload: [],
    remove: [],
  },
];

describe.each(ROWS)('$name', (row) => {
  let key: string;
  beforeAll(async () => {
    key = await row.createKey();
  });

  test.each(['read', 'upload', 'remove'] as const)(
    '%s is allowed only for the listed members',
    async (action) => {
      const results = await Promise.all(PERSONS.map((person) => isAllowed(plant, person, action, key)));
      expect(PERSONS.filter((_person, index) => results[index])).toEqual(row[action]);
      expect(await isAllowed(otherPlant, 'admin', action, key)).toBe(false);
    },
  );
});

test('every media directory has a row', () => {
  expect(new Set(ROWS.map(({ name }) => name.split(':')[0]))).toEqual(new Set(MEDIA_DIRECTORIES));
});

test.each([
  {
    problem: 'a parent segment',
    path: 'assets/../photo.jpg',
    size: 1,
    messageKey: 'common.errors.invalidInput',
  },
  {
    problem: 'an encoded parent segment',
    path: 'assets/%2e%2e/photo.jpg',
    size: 1,
    messageKey: 'common.errors.invalidInput',
  },
  {
    problem: 'an unsupported type',
    path: 'assets/pump/page.html',
    size: 1,
    messageKey: 'offline.errors.fileType',
  },
  {
    problem: 'an empty file',
    path: 'assets/pump/photo.jpg',
    size: 0,
    messageKey: 'offline.errors.emptyFile',
  },
  {
    problem: 'an oversized file',
    path: 'assets/pump/photo.jpg',
    size: MAX_FILE_BYTES.photo + 1,
    messageKey: 'offline.errors.fileTooLarge',
  },
])('signUpload rejects $problem', async ({ path, size, messageKey }) => {
  await expect(
    plant.invokeAs('author', signUpload, { key: `${plant.orgId}/${path}`, size }),
  ).rejects.toMatchObject({ kind: 'invalid-argument', messageKey });
});
