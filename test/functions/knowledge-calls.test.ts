import { randomUUID } from 'node:crypto';
import { saveCallAsKnowledge } from '@nearhand/shared/knowledge';
import { MARKS_FORMAT_VERSION, type Annotation, type FrameCapture } from '@nearhand/shared/marks';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { waitUntilProcessed } from '../../dev/seed/knowledge';
import { buildCapture, getFileStore } from '../../dev/seed/offline';
import { createPlant, type Plant } from '../../dev/seed/plant';
import { seedCall } from '../../dev/seed/reach';

let plant: Plant;
beforeAll(async () => {
  plant = await createPlant();
});

/** A call without a recording, with one red arrow on a black frame. */
async function createAnnotatedCall(): Promise<string> {
  const { id: callId, orgId, hostId: subjectId } = await seedCall(plant);
  const size = { width: 320, height: 240 };
  const jpeg = await sharp({ create: { ...size, channels: 3, background: 'black' } })
    .jpeg()
    .toBuffer();
  const common = {
    formatVersion: MARKS_FORMAT_VERSION,
    id: randomUUID(),
    orgId,
    callId,
    subjectId,
    authorId: plant.people.expert.id,
    createdAt: Date.now(),
  } as const;
  const frame: FrameCapture = { ...common, ...size, jpegBase64: jpeg.toString('base64') };
  const arrow: Annotation = {
    ...common,
    kind: 'arrow',
    color: 'red',
    points: [0.2, 0.2, 0.8, 0.8],
    text: null,
    authorName: 'Demo Expert',
    frameCaptureId: frame.id,
    anchor: null,
  };
  await plant.db.doc(`frameCaptures/${frame.id}`).set(frame);
  await plant.db.doc(`annotations/${arrow.id}`).set(arrow);
  return callId;
}

test('a saved frame has its annotations rendered onto it', async () => {
  const { itemIds } = await plant.invokeAs('expert', saveCallAsKnowledge, {
    callId: await createAnnotatedCall(),
  });
  const { frames } = await waitUntilProcessed(plant, itemIds[0]!);
  const {
    channels: [red],
  } = await sharp(await getFileStore(plant).read(frames[0]!.storageKey)).stats();
  expect(red!.max).toBeGreaterThan(200);
});

test("the title has the date in the caller's time zone", async () => {
  const callId = await createAnnotatedCall();
  await plant.db.doc(`calls/${callId}`).update({ startedAt: new Date('2026-03-15T23:00:00Z') });
  const { itemIds } = await plant.invokeAs('expert', saveCallAsKnowledge, { callId, utcOffsetMinutes: 180 });
  expect((await waitUntilProcessed(plant, itemIds[0]!)).title).toMatch(/16 Mar 2026$/);
});

test('someone who missed a call cannot save it', async () => {
  const { id: callId } = await seedCall(plant, { state: 'missed' });
  const request = plant.invokeAs('expert', saveCallAsKnowledge, { callId });
  await expect(request).rejects.toMatchObject({ kind: 'permission-denied' });
});

test('both participants saving a call creates one item', async () => {
  const callId = await createAnnotatedCall();
  const expected = await plant.invokeAs('expert', saveCallAsKnowledge, { callId });
  expect(await plant.invokeAs('technician', saveCallAsKnowledge, { callId })).toEqual(expected);
});

test('a call without a recording or annotations is rejected', async () => {
  const request = plant.invokeAs('expert', saveCallAsKnowledge, { callId: (await seedCall(plant)).id });
  await expect(request).rejects.toMatchObject({ messageKey: 'knowledge.errors.emptyCall' });
});

test('a call whose recording is still uploading is rejected', async () => {
  const { id: callId, orgId, hostId } = await seedCall(plant);
  const recording = buildCapture({
    id: randomUUID(),
    orgId,
    takerId: hostId,
    callId,
    type: 'video',
    uploadState: 'uploading',
  });
  await plant.db.doc(`captures/${recording.id}`).set(recording);
  const request = plant.invokeAs('expert', saveCallAsKnowledge, { callId });
  await expect(request).rejects.toMatchObject({ messageKey: 'knowledge.errors.recordingNotUploaded' });
});
