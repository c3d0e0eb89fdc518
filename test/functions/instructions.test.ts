import { randomUUID } from 'node:crypto';
import {
  createInstruction,
  createRunReport,
  discardDraft,
  joinChunks,
  publishDraft,
  readDraft,
  saveDraft,
  setArchived,
  startDraft,
  type Step,
  type StepChunk,
} from '@nearhand/shared/instructions';
import { beforeAll, describe, expect, test } from 'vitest';
import { BEARING_CHECK_STEPS, buildSteps } from '../../dev/seed/demo-instructions';
import { createDraftInstruction, publishInstruction, seedRun } from '../../dev/seed/instructions';
import { createPlant, type Plant } from '../../dev/seed/plant';

const details = { title: 'Edited', assetId: null, assetTag: null, assetType: null };
let plant: Plant;

beforeAll(async () => {
  plant = await createPlant();
});

function saveSteps(
  instructionId: string,
  steps: Step[],
  { version = 1, revision = 1, saveId = randomUUID() } = {},
) {
  const patch = { details, stepIds: steps.map(({ id }) => id), changedSteps: steps };
  return plant.invokeAs('author', saveDraft, { instructionId, version, revision, saveId, patch });
}

async function readInstruction(instructionId: string) {
  return (await plant.db.doc(`instructions/${instructionId}`).get()).data();
}

async function readSteps(instructionId: string, version: number) {
  const snapshot = await plant.db
    .collection('instructionSteps')
    .where('instructionId', '==', instructionId)
    .where('version', '==', version)
    .get();
  return joinChunks(snapshot.docs.map((chunk) => chunk.data() as StepChunk));
}

const ONE_STEP = buildSteps([{ title: 'Only step' }]);

describe('saving a draft', () => {
  test('rejects a save based on a stale revision', async () => {
    const instructionId = await createDraftInstruction(plant);
    await saveSteps(instructionId, ONE_STEP);
    await expect(saveSteps(instructionId, [])).rejects.toMatchObject({ kind: 'aborted' });
  });

  test('is idempotent for a repeated saveId', async () => {
    const instructionId = await createDraftInstruction(plant);
    const saveId = randomUUID();
    const firstResult = await saveSteps(instructionId, ONE_STEP, { saveId });
    expect(await saveSteps(instructionId, ONE_STEP, { saveId })).toEqual(firstResult);
  });

  test('rejects a save based on a discarded draft of the same version', async () => {
    const { id: instructionId } = await publishInstruction(plant);
    await plant.invokeAs('author', startDraft, { instructionId });
    await plant.invokeAs('admin', discardDraft, { instructionId, version: 2, revision: 1 });
    await plant.invokeAs('admin', startDraft, { instructionId });
    await expect(saveSteps(instructionId, ONE_STEP, { version: 2 })).rejects.toMatchObject({
      kind: 'aborted',
    });
  });

  test("rejects another organisation's media key", async () => {
    const steps = buildSteps([
      { media: [{ kind: 'photo', storageKey: 'other/instructions/one/photo.jpg' }] },
    ]);
    await expect(saveSteps(await createDraftInstruction(plant), steps)).rejects.toThrow('foreignMedia');
  });
});

describe('publishing', () => {
  test.each([
    ['a missing target', [{ title: 'A', defaultNext: 'deleted' }]],
    ['a cycle without an input', [{ title: 'A' }, { title: 'B', defaultNext: 'step-1' }]],
  ])('rejects %s', async (_, fields) => {
    await expect(publishInstruction(plant, { steps: buildSteps(fields) })).rejects.toThrow('notPublishable');
  });

  test('rejects a link to a deleted asset', async () => {
    await expect(publishInstruction(plant, { assetId: 'deleted' })).rejects.toThrow('assetMissing');
  });

  test('makes the version immutable', async () => {
    const { id } = await publishInstruction(plant);
    await expect(saveSteps(id, ONE_STEP)).rejects.toMatchObject({ kind: 'aborted' });
  });

  test('keeps the steps of version 1 after version 2 is published', async () => {
    const { id: instructionId } = await publishInstruction(plant);
    await plant.invokeAs('author', startDraft, { instructionId });
    const { revision } = await saveSteps(instructionId, ONE_STEP, { version: 2 });
    await plant.invokeAs('author', publishDraft, { instructionId, version: 2, revision });
    expect(await readSteps(instructionId, 1)).toEqual(BEARING_CHECK_STEPS);
    expect(await readSteps(instructionId, 2)).toEqual(ONE_STEP);
  });

  test('stores 500 steps with the maximum text length', async () => {
    const steps = buildSteps(Array.from({ length: 500 }, () => ({ title: 'Long', body: 'x'.repeat(5000) })));
    const { id } = await publishInstruction(plant, { steps });
    expect(await readSteps(id, 1)).toEqual(steps);
  });
});

test('an import is validated again on the server', async () => {
  const steps = buildSteps([{ title: 'A', defaultNext: 'unknown' }]);
  const request = plant.invokeAs('author', createInstruction, {
    instructionId: randomUUID(),
    details,
    steps,
    source: 'import',
  });
  await expect(request).rejects.toThrow('notPublishable');
});

test('starting a draft twice keeps the edits of the open draft', async () => {
  const { id: instructionId } = await publishInstruction(plant);
  await plant.invokeAs('author', startDraft, { instructionId });
  await saveSteps(instructionId, ONE_STEP, { version: 2 });
  await plant.invokeAs('admin', startDraft, { instructionId });
  const { draft } = await plant.invokeAs('admin', readDraft, { instructionId });
  expect(draft).toMatchObject({ version: 2, content: { steps: ONE_STEP } });
});

test('discarding a first draft deletes the instruction', async () => {
  const instructionId = await createDraftInstruction(plant);
  await plant.invokeAs('author', discardDraft, { instructionId, version: 1, revision: 1 });
  expect(await readInstruction(instructionId)).toBeUndefined();
});

test('an archived instruction can be restored', async () => {
  const { id: instructionId } = await publishInstruction(plant);
  await plant.invokeAs('author', setArchived, { instructionId, archived: true });
  expect(await readInstruction(instructionId)).toMatchObject({ state: 'archived' });
  await plant.invokeAs('author', setArchived, { instructionId, archived: false });
  expect(await readInstruction(instructionId)).toMatchObject({ state: 'published' });
});

test("a report is refused while the server's copy of the run is behind the caller's", async () => {
  const run = await seedRun(plant, { instruction: await publishInstruction(plant) });
  const request = plant.invokeAs('technician', createRunReport, {
    runId: run.id,
    revision: run.revision + 1,
    language: 'en',
    utcOffsetMinutes: 0,
  });
  await expect(request).rejects.toThrow('runNotSynced');
});
