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
