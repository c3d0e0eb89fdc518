import { randomUUID } from 'node:crypto';
import {
  confirmStep,
  createInstruction,
  EMPTY_ENTRY,
  publishDraft,
  startRun,
  validateEntry,
  type Entry,
  type Instruction,
  type Run,
  type RunAsset,
  type Step,
} from '@nearhand/shared/instructions';
import { buildStorageKey } from '@nearhand/shared/offline';
import { getDemoAssetId } from './assets';
import { drawBearingPhoto } from './bearing-photo';
import {
  BEARING_CHECK_STEPS,
  BELT_TRACKING_STEPS,
  COMPRESSOR_ROUND_STEPS,
  LOCKOUT_STEPS,
} from './demo-instructions';
import { getFileStore } from './offline';
import type { Person, Plant } from './plant';

const DAY_MS = 86_400_000;

interface InstructionOptions {
  id?: string;
  title?: string;
  steps?: Step[];
  assetId?: string | null;
  assetType?: string | null;
}

/** Creates a version 1 draft as the author and returns the instruction id. */
export async function createDraftInstruction(
  plant: Plant,
  {
    id = randomUUID(),
    title = 'Bearing check',
    steps = BEARING_CHECK_STEPS,
    assetId = null,
    assetType = null,
  }: InstructionOptions = {},
): Promise<string> {
  const details = { title, assetId, assetTag: null, assetType };
  await plant.invokeAs('author', createInstruction, { instructionId: id, details, steps, source: 'manual' });
  return id;
}

export async function publishInstruction(plant: Plant, options?: InstructionOptions): Promise<Instruction> {
  const instructionId = await createDraftInstruction(plant, options);
  await plant.invokeAs('author', publishDraft, { instructionId, version: 1, revision: 1 });
  return (await plant.db.doc(`instructions/${instructionId}`).get()).data() as Instruction;
}

interface RunOptions {
  instruction: Instruction;
  steps?: Step[];
  asset?: RunAsset | null;
  person?: Person;
  /** One entry per confirmed step. The run stays in progress if they do not reach the end. */
  entries?: (Partial<Entry> & { captureIds?: string[]; durationMs?: number })[];
  startedAt?: number;
}

/** Plays `entries` through the run engine and stores the resulting run. */
export async function seedRun(
  plant: Plant,
  {
    instruction,
    steps = BEARING_CHECK_STEPS,
    asset = null,
    person = 'technician',
    entries = [],
    startedAt = Date.now() - 600_000,
  }: RunOptions,
): Promise<Run> {
  let run = startRun({
    id: randomUUID(),
    instruction,
    steps,
    asset,
    technician: plant.people[person],
    now: startedAt,
  });
  for (const { captureIds = [], durationMs = 30_000, ...entry } of entries) {
    const step = steps[run.currentStepOrder - 1];
    const validation = step && validateEntry(step.input, { ...EMPTY_ENTRY, ...entry }, captureIds);
    if (!validation?.ready)
      throw new Error(`Entry ${JSON.stringify(entry)} is invalid for step ${run.currentStepOrder}.`);
    run = confirmStep(run, steps, validation.confirmation, run.stepShownAt + durationMs);
  }
  await plant.db.doc(`runs/${run.id}`).set(run);
  return run;
}

async function publishIllustratedBearingCheck(plant: Plant): Promise<Instruction> {
  const id = randomUUID();
  const storageKey = buildStorageKey({
    orgId: plant.orgId,
    directory: 'instructions',
    recordId: id,
    fileName: 'bearing.jpg',
  });
  await getFileStore(plant).write(storageKey, await drawBearingPhoto());
  const steps = BEARING_CHECK_STEPS.map((step): Step =>
    step.id === 'step-4' ? { ...step, media: [{ kind: 'photo', storageKey }] } : step,
  );
  return publishInstruction(plant, { id, steps, assetType: 'Pump' });
}

export async function seedInstructions(plant: Plant): Promise<void> {
  await createDraftInstruction(plant, {
    title: 'Belt tracking',
    steps: BELT_TRACKING_STEPS,
    assetType: 'Conveyor',
  });
  await publishInstruction(plant, { title: 'Conveyor lockout', steps: LOCKOUT_STEPS, assetType: 'Conveyor' });
  await publishInstruction(plant, {
    title: 'Daily compressor round',
    steps: COMPRESSOR_ROUND_STEPS,
    assetType: 'Compressor',
  });
  const instruction = await publishIllustratedBearingCheck(plant);

  const asset = (await plant.db.doc(`assets/${getDemoAssetId(plant)}`).get()).data() as RunAsset;
  const temperatures = [
    { text: '61' },
    { text: '17', note: 'The pump had been stopped overnight.' },
    { text: '68.5' },
    { text: '76' },
  ];
  for (const [index, temperature] of temperatures.entries()) {
    await seedRun(plant, {
      instruction,
      asset,
      person: index % 2 === 0 ? 'technician' : 'technician2',
      startedAt: Date.now() - (temperatures.length - index) * 7 * DAY_MS,
      entries: [
        { choice: true, durationMs: 20_000 + 4000 * index },
        { ...temperature, durationMs: 70_000 + 9000 * index },
        { durationMs: 210_000 - 15_000 * index },
        { durationMs: 55_000 },
      ],
    });
  }
}
