import type { Point } from '@nearhand/shared/marks';
import type { Locator, Page } from '@playwright/test';

export function getVideoCanvas(page: Page): Locator {
  return page.getByTestId('annotation-layer');
}

export function getBoardCanvas(page: Page): Locator {
  return page.getByTestId('whiteboard');
}

/** Converts `point`, normalised to the image of `canvas`, to page pixels. Waits until the canvas accepts input. */
export async function toPagePoint(canvas: Locator, point: Point): Promise<Point> {
  await canvas.getByTestId('canvas-loading').waitFor({ state: 'hidden' });
  await canvas.getByTestId('canvas-input').waitFor();
  const box = await canvas.getByTestId('canvas-image').boundingBox();
  if (!box) throw new Error('The canvas has no visible image');
  return { x: box.x + point.x * box.width, y: box.y + point.y * box.height };
}

/** Drags with the selected tool between two points that are normalised to the image of `canvas`. */
export async function drawStroke(canvas: Locator, from: Point, to: Point): Promise<void> {
  const { mouse } = canvas.page();
  const [start, end] = await Promise.all([toPagePoint(canvas, from), toPagePoint(canvas, to)]);
  await mouse.move(start.x, start.y);
  await mouse.down();
  await mouse.move(end.x, end.y, { steps: 4 });
  await mouse.up();
}

/** The rendered tip of the last arrow on `canvas`, normalised to its image. Null when no arrow is displayed. */
export function getArrowTip(canvas: Locator): Promise<Point | null> {
  return canvas.evaluate((element) => {
    const arrow = [...element.querySelectorAll<SVGPathElement>('[data-testid="mark-arrow"]')].at(-1);
    const image = element.querySelector('[data-testid="canvas-image"]')?.getBoundingClientRect();
    if (!arrow || !image) return null;
    const tip = arrow
      .getPointAtLength(arrow.getTotalLength())
      .matrixTransform(arrow.getScreenCTM() ?? undefined);
    return { x: (tip.x - image.x) / image.width, y: (tip.y - image.y) / image.height };
  });
}

export interface BoltSample {
  /** The center of the equipment scene's yellow bolt, in page pixels. */
  bolt: Point;
  /** Video pixels from the confirmed arrow's tip to the bolt. Null when no such arrow is displayed. */
  arrowErrorPixels: number | null;
}

/** Locates the bolt in the pixels of `userId`'s video, independently of the tracker and the canvas layout. */
export function sampleBolt(page: Page, userId: string): Promise<BoltSample> {
  return page.locator(`video[data-feed="${userId}"]`).evaluate((video: HTMLVideoElement) => {
    const [width, height] = [640, 480];
    const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
    if (!context) throw new Error('OffscreenCanvas has no 2D context');
    context.drawImage(video, 0, 0, width, height);
    const { data } = context.getImageData(0, 0, width, height);
    const sum = { x: 0, y: 0, count: 0 };
    for (let index = 0; index < width * height; index++) {
      const isYellow = (data[4 * index] ?? 0) > 200 && (data[4 * index + 2] ?? 0) < 100;
      if (!isYellow) continue;
      sum.x += (index % width) + 0.5;
      sum.y += Math.floor(index / width) + 0.5;
      sum.count += 1;
    }
    const box = video.getBoundingClientRect();
    const scale = box.width / width;
    const bolt = { x: box.x + (scale * sum.x) / sum.count, y: box.y + (scale * sum.y) / sum.count };
    const arrow = document.querySelector<SVGPathElement>(
      '[data-testid="confirmed-marks"] [data-testid="mark-arrow"]',
    );
    const tip = arrow
      ?.getPointAtLength(arrow.getTotalLength())
      .matrixTransform(arrow.getScreenCTM() ?? undefined);
    return { bolt, arrowErrorPixels: tip ? Math.hypot(tip.x - bolt.x, tip.y - bolt.y) / scale : null };
  });
}
