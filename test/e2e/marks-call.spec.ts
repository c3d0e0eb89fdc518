import { getDistance, type Annotation, type FrameCapture, type Point } from '@nearhand/shared/marks';
import type { Locator, Page } from '@playwright/test';
import { getLaunchOptions } from '../../dev/harness/browser';
import { getFeedVideo, LOW_CPU_FLAGS, pressCallCommand } from '../../dev/harness/calls';
import {
  findTargetBolt,
  getEquipmentCameraFlag,
  renderEquipmentScene,
} from '../../dev/harness/equipment-scene';
import {
  drawStroke,
  getArrowTip,
  getBoardCanvas,
  getVideoCanvas,
  toPagePoint,
} from '../../dev/harness/marks';
import { chooseFile } from '../../dev/harness/instructions';
import { startCall } from '../../dev/harness/reach';
import { createAsset } from '../../dev/seed/assets';
import { buildManualPdf } from '../../dev/seed/demo-manual';
import { publishKnowledge, uploadKnowledge } from '../../dev/seed/knowledge';
import type { Plant } from '../../dev/seed/plant';
import { checkScreen, expect, test } from './fixtures';

/** 10 px of a 640 px frame. */
const MAX_TRACKING_ERROR = 10 / 640;
const ARROW_TAIL = { x: 0.62, y: 0.32 };
const ARROW_TIP = { x: 0.5, y: 0.5 };
const EXPECTED_TIP = { x: expect.closeTo(ARROW_TIP.x), y: expect.closeTo(ARROW_TIP.y) };

test.use({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  launchOptions: async ({}, provide) =>
    provide(getLaunchOptions([...LOW_CPU_FLAGS, await getEquipmentCameraFlag('moving')])),
});

async function fetchCallRecords<Item>({ db }: Plant, collectionPath: string, callId: string) {
  const { docs } = await db.collection(collectionPath).where('callId', '==', callId).get();
  return docs.map((document) => document.data() as Item);
}

/** Reads the video frame and the arrow in one task. The tip is normalised to the video element, not the canvas. */
async function sampleVideo(page: Page, userId: string) {
  const { frameUri, tip } = await getFeedVideo(page, userId).evaluate((video: HTMLVideoElement) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 320, height: 240 });
    canvas.getContext('2d')!.drawImage(video, 0, 0, canvas.width, canvas.height);
    const box = video.getBoundingClientRect();
    const arrow = document.querySelector<SVGPathElement>(
      '[data-testid=confirmed-marks] [data-testid=mark-arrow]',
    );
    const point = arrow?.getPointAtLength(arrow.getTotalLength()).matrixTransform(arrow.getScreenCTM()!);
    return {
      frameUri: canvas.toDataURL(),
      tip: point && { x: (point.x - box.x) / box.width, y: (point.y - box.y) / box.height },
    };
  });
  return { tip, bolt: await findTargetBolt(Buffer.from(frameUri.split(',')[1]!, 'base64')) };
}

/** Waits until the arrow's tip is at `offset` from the bolt at both ends of the camera's pan. */
async function expectArrowToFollowBolt(page: Page, userId: string, offset: Point) {
  const matchedEnds = new Set<string>();
  const sampleEnds = async () => {
    const { tip, bolt } = await sampleVideo(page, userId);
    const isOnTarget =
      tip && getDistance(tip, { x: bolt.x + offset.x, y: bolt.y + offset.y }) < MAX_TRACKING_ERROR;
    if (isOnTarget && bolt.x < 0.35) matchedEnds.add('left');
    if (isOnTarget && bolt.x > 0.6) matchedEnds.add('right');
    return matchedEnds;
  };
  await expect.poll(sampleEnds, { intervals: [300], timeout: 60_000 }).toEqual(new Set(['left', 'right']));
}

async function addLabel(canvas: Locator, point: Point, text: string) {
  const page = canvas.page();
  await page.getByTestId('tool-text').click();
  await drawStroke(canvas, point, point);
  await page.getByTestId('label-text').fill(text);
  await page.getByTestId('add-label').click();
}

test("the expert's arrow appears on the technician's view and is stored as an annotation @acceptance", async ({
  plant,
  openApp,
}) => {
  const [{ page: technician }, { page: expert }] = await Promise.all([
    openApp('technician', { path: '/contacts' }),
    openApp('expert', { size: 'wide' }),
  ]);
  const callId = await startCall(technician, expert);

  await drawStroke(getVideoCanvas(expert), ARROW_TAIL, ARROW_TIP);

  await expect(getVideoCanvas(technician).getByTestId('mark-arrow')).toBeVisible();
  await expect
    .poll(() => fetchCallRecords(plant, 'annotations', callId))
    .toMatchObject([
      { kind: 'arrow', color: 'red', authorId: plant.people.expert.id, anchor: { ...EXPECTED_TIP, z: 0 } },
    ]);
});

test('marks follow a moving camera, the whiteboard is shared, and both reach the summary @a11y', async ({
  plant,
  openApp,
}) => {
  const asset = await createAsset(plant);
  const [{ page: technician }, { page: expert }] = await Promise.all([
    openApp('technician', { path: `/contacts?assetId=${asset.id}` }),
    openApp('expert', { size: 'wide' }),
    uploadKnowledge(plant, 'Pump manual.pdf', await buildManualPdf()).then((itemId) =>
      publishKnowledge(plant, itemId, [asset.id]),
    ),
  ]);
  const callId = await startCall(technician, expert);
  const subjectId = plant.people.technician.id;
  const [technicianVideo, expertVideo] = [getVideoCanvas(technician), getVideoCanvas(expert)];
  const [technicianBoard, expertBoard] = [getBoardCanvas(technician), getBoardCanvas(expert)];

  await test.step('an arrow follows its target on both screens', async () => {
    await drawStroke(expertVideo, ARROW_TAIL, ARROW_TIP);
    await expect.poll(() => fetchCallRecords(plant, 'frameCaptures', callId)).toHaveLength(1);
    const [frame] = await fetchCallRecords<FrameCapture>(plant, 'frameCaptures', callId);
    const bolt = await findTargetBolt(Buffer.from(frame!.jpegBase64, 'base64'));
    const offset = { x: ARROW_TIP.x - bolt.x, y: ARROW_TIP.y - bolt.y };
    await Promise.all([technician, expert].map((page) => expectArrowToFollowBolt(page, subjectId, offset)));
  });

  await test.step('the arrow returns after a reload', async () => {
    await expert.reload();
    await expect(expertVideo.getByTestId('mark-arrow')).toBeVisible({ timeout: 60_000 });
    await checkScreen(expert, 'marks-pinned');
  });

  await test.step('freezing shows one frame to both sides', async () => {
    await expert.getByTestId('toggle-freeze').click();
    const frameUri = await expertVideo.locator('img').getAttribute('src');
    await expect(technicianVideo.locator('img')).toHaveAttribute('src', frameUri!);
  });

  await test.step("the technician's stroke reaches the expert before it is finished", async () => {
    await technician.getByTestId('call-annotate').click();
    await technician.getByTestId('tool-circle').click();
    await technician.getByTestId('color-amber').click();
    const center = await toPagePoint(technicianVideo, { x: 0.3, y: 0.6 });
    await technician.mouse.move(center.x, center.y);
    await technician.mouse.down();
    await technician.mouse.move(center.x + 24, center.y, { steps: 3 });
    await expect(expertVideo.getByTestId('mark-circle')).toHaveAttribute('stroke', '#faad14');
    await technician.mouse.up();
  });

  await test.step('a label and the pointer reach the technician', async () => {
    await addLabel(expertVideo, { x: 0.66, y: 0.26 }, 'Loosen <first>');
    await expect(technicianVideo.getByTestId('mark-text')).toHaveText('Loosen <first>');
    await expert.getByTestId('tool-pointer').click();
    await drawStroke(expertVideo, { x: 0.7, y: 0.7 }, { x: 0.75, y: 0.7 });
    await expect(technicianVideo.getByTestId('live-pointer')).toBeVisible();
    await checkScreen(technician, 'marks-frozen');
  });

  await test.step("undo removes only the technician's own mark", async () => {
    await technician.getByTestId('undo-mark').click();
    await expect(expertVideo.getByTestId('mark-circle')).toHaveCount(0);
    await expect(expertVideo.getByTestId('mark-text')).toBeVisible();
  });

  await test.step("clear hides the expert's marks without deleting them", async () => {
    await technician.getByTestId('clear-marks').click();
    await expect(expertVideo.getByTestId('confirmed-marks')).toHaveCount(0);
    const fetchKinds = async () =>
      (await fetchCallRecords<Annotation>(plant, 'annotations', callId)).map(({ kind }) => kind).sort();
    await expect.poll(fetchKinds).toEqual(['arrow', 'text']);
  });

  await test.step("a PDF from the asset's knowledge opens and turns on both sides", async () => {
    await pressCallCommand(expert, 'whiteboard');
    await expert.getByTestId('add-board-file').click();
    await expert.getByRole('dialog').getByRole('button', { name: 'Pump manual' }).click();
    await technician.getByTestId('next-page').click();
    await expect(expert.getByTestId('current-page')).toContainText('Page 2 of');
  });

  await test.step('a mark drawn while zoomed in lands on the same point of the page', async () => {
    await technician.getByTestId('zoom-in').click();
    await technicianBoard.getByTestId('tool-arrow').click();
    await drawStroke(technicianBoard, ARROW_TIP, ARROW_TAIL);
    await expect
      .poll(() => getArrowTip(expertBoard))
      .toEqual({ x: expect.closeTo(ARROW_TAIL.x), y: expect.closeTo(ARROW_TAIL.y) });
    await Promise.all([checkScreen(technician, 'marks-whiteboard'), checkScreen(expert, 'marks-whiteboard')]);
  });

  await test.step("an image from the technician's device opens as a sheet of its own", async () => {
    await technician.getByTestId('add-board-file').click();
    await chooseFile(technician, 'pick-board-file', {
      name: 'skid.png',
      mimeType: 'image/png',
      buffer: await renderEquipmentScene(),
    });
    await expect(expertBoard.locator('img[src*="/boards/"]')).toBeAttached();
    await expect(expertBoard.getByTestId('mark-arrow')).toHaveCount(0);
  });

  await test.step('the summary shows the annotated frames and the whiteboard', async () => {
    await technician.getByTestId('call-end').click();
    await expect(expert.getByTestId('summary-marks').getByTestId('mark-text')).toBeVisible();
    await expect(expert.getByTestId('summary-board').getByTestId('mark-arrow')).toBeVisible();
    await expert.getByTestId('summary-board').scrollIntoViewIfNeeded();
    await checkScreen(expert, 'marks-summary');
  });
});
