import type { Run } from '@nearhand/shared/instructions';
import { BLANK_SHEET, createBoardDrawing } from '@nearhand/shared/marks';
import type { Capture } from '@nearhand/shared/offline';
import sharp from 'sharp';
import { renderEquipmentScene } from '../../dev/harness/equipment-scene';
import { chooseFile } from '../../dev/harness/instructions';
import { drawStroke, getArrowTip, getBoardCanvas } from '../../dev/harness/marks';
import { BEARING_CHECK_STEPS } from '../../dev/seed/demo-instructions';
import { publishInstruction, seedRun } from '../../dev/seed/instructions';
import { getFileStore } from '../../dev/seed/offline';
import { checkScreen, expect, test } from './fixtures';

const AUTHOR_DRAWING = createBoardDrawing(
  {
    id: 'author-circle',
    shape: { kind: 'circle', color: 'blue', points: [0.3, 0.4, 0.45, 0.4], text: null },
  },
  BLANK_SHEET,
  { authorId: 'author', createdAt: 0 },
);
const ARROW_TAIL = { x: 0.8, y: 0.4 };
const ARROW_TIP = { x: 0.3, y: 0.4 };

test('a technician draws on a step and on a photo, offline and right to left @a11y', async ({
  plant,
  openApp,
}) => {
  const steps = BEARING_CHECK_STEPS.map((step) => ({ ...step, board: [AUTHOR_DRAWING] }));
  const run = await seedRun(plant, { instruction: await publishInstruction(plant, { steps }), steps });
  const device = await openApp('technician', { path: `/runs/${run.id}`, preferences: { language: 'ar' } });
  const { page } = device;
  const board = getBoardCanvas(page);

  await test.step("the author's drawing is shown and cannot be undone", async () => {
    await page.getByTestId('edit-board').click();
    await expect(board.getByTestId('mark-circle')).toBeVisible();
    await expect(board.getByTestId('undo-mark')).toBeDisabled();
  });

  await test.step('an arrow drawn offline is saved with the run', async () => {
    await board.getByTestId('canvas-input').waitFor();
    await device.goOffline();
    await board.getByTestId('tool-arrow').click();
    await drawStroke(board, ARROW_TAIL, ARROW_TIP);
    await checkScreen(page, 'marks-board-editor');
    await page.getByTestId('finish-board').click();
    await expect
      .poll(() => getArrowTip(page.getByTestId('board-preview')))
      .toEqual({ x: expect.closeTo(ARROW_TIP.x), y: expect.closeTo(ARROW_TIP.y) });
    await checkScreen(page, 'marks-run');
    await device.goOnline();
    const fetchBoards = async () =>
      Object.values(((await plant.db.doc(`runs/${run.id}`).get()).data() as Run).boards);
    await expect.poll(fetchBoards, { timeout: 60_000 }).toMatchObject([[{ data: { kind: 'arrow' } }]]);
  });

  await test.step('marking up a photo stores a copy with the mark in its pixels', async () => {
    await chooseFile(page, 'add-photo', {
      name: 'skid.png',
      mimeType: 'image/png',
      buffer: await renderEquipmentScene(),
    });
    await page.getByTestId('capture-done').click();
    await page.getByTestId('mark-up-photo').click();
    await drawStroke(page.getByTestId('photo-markup'), ARROW_TAIL, ARROW_TIP);
    await checkScreen(page, 'marks-photo');
    await page.getByTestId('save-markup').click();
    await expect(page.getByTestId('capture-done')).toHaveCount(2);

    const { docs } = await plant.db.collection('captures').where('runId', '==', run.id).get();
    const [copy] = docs.map((document) => document.data() as Capture).sort((a, b) => b.takenAt - a.takenAt);
    const shaftPixel = { left: 550, top: 304, width: 1, height: 1 };
    const [red, green] = await sharp(await getFileStore(plant).read(copy!.storageKey))
      .extract(shaftPixel)
      .raw()
      .toBuffer();
    expect(red! - green!).toBeGreaterThan(150);
  });
});
