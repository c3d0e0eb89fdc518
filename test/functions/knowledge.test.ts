import { checkSteps, discardDraft, type Instruction, type StepChunk } from '@nearhand/shared/instructions';
import {
  acceptSuggestion,
  createKnowledgeItem,
  deleteKnowledgeItem,
  discardSuggestion,
  editKnowledgeItem,
  retryKnowledgeItem,
  searchKnowledge,
  setKnowledgeState,
  type KnowledgeEdit,
  type KnowledgeItem,
} from '@nearhand/shared/knowledge';
import { signDownloads, signUpload } from '@nearhand/shared/offline';
import { beforeAll, describe, expect, test } from 'vitest';
import { createAsset } from '../../dev/seed/assets';
import { buildManualPdf } from '../../dev/seed/demo-manual';
import { publishKnowledge } from '../../dev/seed/knowledge';
import { getFileStore } from '../../dev/seed/offline';
import { createPlant, type Person, type Plant } from '../../dev/seed/plant';
import { createReviewItem, createSuggestion, listSuggestions } from './knowledge-helpers';

let plant: Plant;
let manual: KnowledgeItem;

const searchAs = async (person: Person, query: string) =>
  (await plant.invokeAs(person, searchKnowledge, { query })).hits;
const searchIdsAs = async (person: Person, query: string) =>
  (await searchAs(person, query)).map(({ id }) => id);
const editItem = ({ id }: KnowledgeItem, edit: KnowledgeEdit) =>
  plant.invokeAs('author', editKnowledgeItem, { itemId: id, edit });
const readItem = async ({ id }: KnowledgeItem) => (await plant.db.doc(`knowledgeItems/${id}`).get()).data();
const canDownload = async (person: Person, key: string) =>
  (await plant.invokeAs(person, signDownloads, { keys: [key] })).urls[0] !== null;

beforeAll(async () => {
  plant = await createPlant();
  await createAsset(plant);
  manual = await createReviewItem(plant, await buildManualPdf(), 'Pump manual.pdf');
  await publishKnowledge(plant, manual.id);
});

describe('a processed manual', () => {
  test('has its fields with their pages', () => {
    expect(manual.extracted.fields.map(({ name, value, page }) => [name, value, page])).toEqual(
      expect.arrayContaining([
        ['tag', 'PMP-014', 1],
        ['model', 'CW 65-160', 1],
        ['serial', '2204-11873', 1],
        ['power', '7.5 kW', 1],
        ['partNumber', '6205-2RS', 2],
        ['limit', '4.5 ± 0.5 bar', 3],
      ]),
    );
  });

  test('suggests only the existing assets whose tags it mentions', () => {
    expect(manual.suggestedAssets.map(({ tag }) => tag)).toEqual(['PMP-014']);
  });
});

describe('visibility', () => {
  let draft: KnowledgeItem;
  beforeAll(async () => {
    draft = await createReviewItem(plant, 'The turbocharger needs attention.');
  });

  test.each(['technician', 'expert'] as const)('search hides an item in review from a %s', async (person) => {
    expect(await searchIdsAs(person, 'turbocharger')).toEqual([]);
  });

  test('search shows an item in review to an author', async () => {
    expect(await searchIdsAs('author', 'turbocharger')).toEqual([draft.id]);
  });

  test("search hides another organisation's items", async () => {
    const otherPlant = await createPlant();
    expect(await otherPlant.invokeAs('admin', searchKnowledge, { query: 'pump' })).toEqual({ hits: [] });
  });

  test('a technician cannot download the file of an item in review', async () => {
    expect(await canDownload('technician', draft.storageKey)).toBe(false);
  });

  test('a technician can download the file of a published item', async () => {
    expect(await canDownload('technician', manual.storageKey)).toBe(true);
  });

  test("an author cannot upload into an existing item's directory", async () => {
    const request = plant.invokeAs('author', signUpload, { key: manual.storageKey, size: 10 });
    await expect(request).rejects.toMatchObject({ kind: 'permission-denied' });
  });

  test('unpublishing removes an item from search', async () => {
    const { id: itemId, revision } = await createReviewItem(plant, 'The flywheel is heavy.');
    await publishKnowledge(plant, itemId);
    await plant.invokeAs('author', setKnowledgeState, { itemId, state: 'review', revision });
    expect(await searchIdsAs('technician', 'flywheel')).toEqual([]);
  });
});

describe('search', () => {
  test.each([
    ['6205-2RS', 2],
    ['6205 2rs', 2],
    ['strai', 3],
    ['rinsing baskets', 3],
  ])('"%s" opens the manual at page %i', async (query, page) => {
    const [hit] = await searchAs('technician', query);
    expect([hit?.id, hit?.snippets[0]?.page]).toEqual([manual.id, page]);
  });

  test('a different part number does not match', async () => {
    expect(await searchIdsAs('technician', '6206-2RS')).toEqual([]);
  });

  test('a title match ranks above a match in the text', async () => {
    const textMatch = await createReviewItem(plant, 'The gearbox is behind the panel.');
    const titleMatch = await createReviewItem(plant, 'Drain the oil.', 'Gearbox.txt');
    expect(await searchIdsAs('author', 'gearbox')).toEqual([titleMatch.id, textMatch.id]);
  });

  test('corrected text is searchable', async () => {
    const item = await createReviewItem(plant, 'Check the imp teller.');
    await editItem(item, {
      kind: 'passage',
      chunkIndex: 0,
      passageIndex: 0,
      previous: 'Check the imp teller.',
      next: 'Check the impeller.',
    });
    expect(await searchIdsAs('author', 'impeller')).toEqual([item.id]);
  });
});

describe('an item that an author has renamed', () => {
  let item: KnowledgeItem;
  beforeAll(async () => {
    item = await createReviewItem(plant);
    await editItem(item, { kind: 'title', previous: 'Notes', next: 'Renamed' });
  });

  test('rejects an edit based on the previous title', async () => {
    await expect(editItem(item, { kind: 'title', previous: 'Notes', next: 'Other' })).rejects.toMatchObject({
      kind: 'aborted',
    });
  });

  test('rejects publishing the previous revision', async () => {
    const request = plant.invokeAs('admin', setKnowledgeState, {
      itemId: item.id,
      state: 'published',
      revision: item.revision,
    });
    await expect(request).rejects.toMatchObject({ kind: 'aborted' });
  });

  test('is unchanged by a repeated registration', async () => {
    await plant.invokeAs('author', createKnowledgeItem, {
      itemId: item.id,
      storageKey: item.storageKey,
      fileName: item.fileName,
    });
    expect(await readItem(item)).toMatchObject({ state: 'review', title: 'Renamed' });
  });

  test('is unchanged by a retry', async () => {
    await plant.invokeAs('author', retryKnowledgeItem, { itemId: item.id });
    expect(await readItem(item)).toMatchObject({ state: 'review', title: 'Renamed' });
  });
});

describe('a deleted item', () => {
  let item: KnowledgeItem;
  beforeAll(async () => {
    item = await createReviewItem(plant, 'The camshaft is worn.');
    await plant.invokeAs('author', deleteKnowledgeItem, { itemId: item.id });
  });

  test('is not found by search', async () => {
    expect(await searchIdsAs('author', 'camshaft')).toEqual([]);
  });

  test('has no stored file', async () => {
    expect(await getFileStore(plant).getSize(item.storageKey)).toBeNull();
  });
});

describe('an accepted suggestion', () => {
  let suggestionId: string;
  let instruction: Instruction;
  let steps: StepChunk['steps'];
  beforeAll(async () => {
    suggestionId = (await createSuggestion(plant, manual.id)).id;
    const { instructionId } = await plant.invokeAs('author', acceptSuggestion, { suggestionId });
    instruction = (await plant.db.doc(`instructions/${instructionId}`).get()).data() as Instruction;
    const { docs } = await plant.db
      .collection('instructionSteps')
      .where('instructionId', '==', instructionId)
      .get();
    steps = docs.flatMap((snapshot) => (snapshot.data() as StepChunk).steps);
  });

  test('is an unpublished draft', () => {
    expect(instruction).toMatchObject({ title: 'Bearing replacement', state: 'draft', source: 'generated' });
  });

  test('passes the checks for publishing', () => {
    expect(checkSteps(steps)).toEqual([]);
  });

  test('branches to the step that the manual names', () => {
    expect(steps[2]!.branches).toEqual([{ condition: 'answer < 0.3', gotoStepId: steps[4]!.id }]);
  });

  test('links each step to its page', () => {
    expect(steps.map(({ source }) => source)).toEqual(
      Array(6).fill({ itemId: manual.id, title: 'Pump manual', page: 2, startSec: null }),
    );
  });

  test('has its own copy of the still', async () => {
    const { storageKey } = steps[0]!.media[0] as { storageKey: string };
    expect(storageKey).toContain(`/instructions/${instruction.id}/`);
    expect(await getFileStore(plant).getSize(storageKey)).toBeGreaterThan(1000);
  });

  test('creates no second draft when accepted again', async () => {
    expect(await plant.invokeAs('admin', acceptSuggestion, { suggestionId })).toEqual({
      instructionId: instruction.id,
    });
  });
});

test('a suggestion whose draft was discarded can be accepted again', async () => {
  const { id: suggestionId } = await createSuggestion(plant, (await createReviewItem(plant)).id);
  const firstDraft = await plant.invokeAs('author', acceptSuggestion, { suggestionId });
  await plant.invokeAs('author', discardDraft, { ...firstDraft, version: 1, revision: 1 });
  const { instructionId } = await plant.invokeAs('author', acceptSuggestion, { suggestionId });
  expect((await plant.db.doc(`instructions/${instructionId}`).get()).get('state')).toBe('draft');
});

test('each step from a text file has a still of its own', async () => {
  const { steps } = await createSuggestion(plant, (await createReviewItem(plant)).id);
  expect([...new Set(steps.map(({ stillKey }) => stillKey))]).toEqual([
    expect.any(String),
    expect.any(String),
  ]);
});

test('discarding deletes the suggestion', async () => {
  const item = await createReviewItem(plant);
  await plant.invokeAs('author', discardSuggestion, {
    suggestionId: (await createSuggestion(plant, item.id)).id,
  });
  expect(await listSuggestions(plant, item.id)).toEqual([]);
});
