import { beforeEach, expect, test, vi } from 'vitest';
import { createTranslation, type Mark } from '../marks';
import { drawArrow, FakeCall } from './__tests__/fake-call';
import { MAX_TRACKED_ANNOTATIONS } from './video-annotator';

beforeEach(() => void vi.useFakeTimers());

const ARROW_POINTS = [0.2, 0.2, 0.5, 0.5];
const getPoints = (marks: readonly Mark[]) => marks.map(({ shape }) => shape.points);

function createCall({ technicianHasTracker = true, expertHasTracker = true } = {}) {
  const call = new FakeCall();
  const technician = call.join('technician', { hasTracker: technicianHasTracker });
  const expert = call.join('expert', { hasTracker: expertHasTracker });
  return { call, technician, expert };
}

async function createCallWithArrow(options?: Parameters<typeof createCall>[0]) {
  const fixture = createCall(options);
  drawArrow(fixture.expert.annotator.recorder);
  await fixture.call.deliverMessages();
  return fixture;
}

test('a finished arrow is stored with its anchor and reference frame', async () => {
  const { call } = await createCallWithArrow();
  const [frameCaptureId] = call.frames.keys();
  expect([...call.annotations.values()]).toMatchObject([
    { kind: 'arrow', authorId: 'expert', anchor: { x: 0.5, y: 0.5, z: 0 }, frameCaptureId },
  ]);
});

test('a stroke reaches the peer before pointer-up', async () => {
  const { call, technician, expert } = createCall();
  expert.annotator.recorder.beginStroke('freehand', 'red', { x: 0.1, y: 0.1 });
  expert.annotator.recorder.extendStroke({ x: 0.2, y: 0.2 });
  expert.annotator.recorder.extendStroke({ x: 0.3, y: 0.1 });
  await call.deliverMessages();
  expect(getPoints(technician.annotator.scene.get().provisional)).toEqual([[0.1, 0.1, 0.2, 0.2, 0.3, 0.1]]);
});

test('a stroke is recorded in its reference frame while the camera moves', async () => {
  const { call, expert } = createCall();
  expert.annotator.recorder.beginStroke('freehand', 'red', { x: 0.1, y: 0.1 });
  await call.deliverMessages();
  expert.worker.reportPose(createTranslation(0.2, 0));
  expert.annotator.recorder.extendStroke({ x: 0.5, y: 0.1 });
  expert.annotator.recorder.endStroke();
  await call.deliverMessages();
  expect([...call.annotations.values()]).toMatchObject([{ points: [0.1, 0.1, 0.3, 0.1] }]);
});

test("a cancelled stroke leaves no target on the peer's tracker", async () => {
  const { call, technician, expert } = createCall();
  expert.annotator.recorder.beginStroke('circle', 'red', { x: 0.1, y: 0.1 });
  expert.annotator.recorder.cancelStroke();
  await call.deliverMessages();
  expect(technician.worker.targets).toEqual([]);
});

test("a mark moves with the local tracker's pose", async () => {
  const { technician } = await createCallWithArrow();
  technician.worker.reportPose(createTranslation(0.1, 0));
  expect(getPoints(technician.annotator.scene.get().confirmed)).toEqual([[0.3, 0.2, 0.6, 0.5]]);
});

test.each([
  ['the tracker loses it', null],
  ['its anchor leaves the frame', createTranslation(0.6, 0)],
])('a mark is hidden when %s', async (_name, pose) => {
  const { technician } = await createCallWithArrow();
  technician.worker.reportPose(pose);
  expect(technician.annotator.scene.get()).toMatchObject({
    confirmed: [],
    provisional: [],
    hidden: [{ kind: 'arrow' }],
  });
});

test("showing a hidden mark's frame displays the mark to the peer as drawn", async () => {
  const { call, technician, expert } = await createCallWithArrow();
  technician.worker.reportPose(null);
  expert.worker.reportPose(null);
  technician.marks.view.setFrozenFrame(technician.annotator.scene.get().hidden[0]!.frameCaptureId);
  await call.deliverMessages();
  expect(expert.annotator.scene.get()).toMatchObject({
    isFrozen: true,
    confirmed: [{ shape: { points: ARROW_POINTS } }],
  });
});

test('a mark is provisional while its reference frame is in transit', async () => {
  const { call, technician, expert } = createCall();
  drawArrow(expert.annotator.recorder);
  await call.deliverMessages('marks.frame');
  expect(technician.annotator.scene.get()).toMatchObject({
    confirmed: [],
    provisional: [{ shape: { points: ARROW_POINTS } }],
  });
});

test('a reference frame that the data channel loses is read from the store', async () => {
  const { call, technician, expert } = createCall();
  drawArrow(expert.annotator.recorder);
  await call.deliverMessages('marks.frame');
  await vi.runOnlyPendingTimersAsync();
  expect(technician.worker.targets.map(({ frameId }) => frameId)).toEqual([...call.frames.keys()]);
});

test.each([
  ['the author', { expertHasTracker: false }],
  ['the receiver', { technicianHasTracker: false }],
])('both sides see the mark on one frozen frame when %s cannot track', async (_name, options) => {
  const { call, technician, expert } = await createCallWithArrow(options);
  const [frozenFrame] = call.frames.values();
  const expected = { frozenFrame, confirmed: [{ shape: { points: ARROW_POINTS } }] };
  expect([technician.annotator.scene.get(), expert.annotator.scene.get()]).toMatchObject([
    expected,
    expected,
  ]);
});

test('a mark on an untrackable surface freezes the frame', async () => {
  const { call, technician, expert } = createCall();
  expert.worker.isSurfaceTrackable = false;
  drawArrow(expert.annotator.recorder);
  await call.deliverMessages();
  expect(technician.annotator.scene.get().isFrozen).toBe(true);
});

test('a mark drawn on a frozen frame has no anchor', async () => {
  const { call, expert } = createCall();
  await expert.annotator.freezeVideo();
  drawArrow(expert.annotator.recorder);
  const [frameCaptureId] = call.frames.keys();
  expect([...call.annotations.values()]).toMatchObject([{ anchor: null, frameCaptureId }]);
});

test('freezing keeps tracked marks where the requester saw them', async () => {
  const { call, technician, expert } = await createCallWithArrow();
  await expert.annotator.freezeVideo();
  await call.deliverMessages();
  technician.worker.reportPose(createTranslation(0.3, 0));
  expect(getPoints(technician.annotator.scene.get().confirmed)).toEqual([ARROW_POINTS]);
});

test("undo removes the own mark and not the peer's newer one", async () => {
  const { call, technician, expert } = await createCallWithArrow();
  drawArrow(technician.annotator.recorder);
  await call.deliverMessages();
  expert.annotator.undoOwnAnnotation();
  await call.deliverMessages();
  expect(technician.annotator.annotations.get()).toMatchObject([{ authorId: 'technician' }]);
});

test("clear hides the peer's mark without deleting its document", async () => {
  const { call, technician, expert } = await createCallWithArrow();
  technician.marks.view.clearAnnotations(technician.annotator.annotations.get());
  await call.deliverMessages();
  expect(expert.annotator.annotations.get()).toEqual([]);
  expect(call.annotations.size).toBe(1);
});

test('a reload restores only the marks drawn after the last clear', async () => {
  const { call, technician } = await createCallWithArrow();
  technician.marks.view.clearAnnotations(technician.annotator.annotations.get());
  drawArrow(technician.annotator.recorder);
  await call.deliverMessages();
  expect(call.join('expert').annotator.annotations.get()).toMatchObject([{ authorId: 'technician' }]);
});

test('only the newest annotations are tracked', async () => {
  const { call, technician, expert } = createCall();
  for (let count = 0; count <= MAX_TRACKED_ANNOTATIONS; count++) drawArrow(expert.annotator.recorder);
  await call.deliverMessages();
  expect(technician.worker.targets.map(({ id }) => id)).toEqual([...call.annotations.keys()].slice(1));
});

test('a mark is hidden when the tracker stops reporting', async () => {
  const { technician } = await createCallWithArrow();
  await vi.runOnlyPendingTimersAsync();
  expect(technician.annotator.scene.get().confirmed).toEqual([]);
});

test('freezing without video reports an error', async () => {
  const { call, expert } = createCall();
  expert.worker.hasVideo = false;
  void expert.annotator.freezeVideo();
  await vi.runOnlyPendingTimersAsync();
  expect(call.errors).toMatchObject([{ messageKey: 'marks.errors.noVideo' }]);
});
