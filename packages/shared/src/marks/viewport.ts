import type { Point } from './homography';

export interface Size {
  width: number;
  height: number;
}

export type ImageFit = 'contain' | 'cover';

/** `x` and `y` are the offset of the image center from the view center, in view points. */
export interface PanZoom extends Point {
  zoom: number;
}

export const INITIAL_PAN_ZOOM: PanZoom = { zoom: 1, x: 0, y: 0 };
export const MAX_ZOOM = 6;

/** Everything that determines where an image point appears on one device. */
export interface Viewport {
  viewSize: Size;
  /** The displayed size of the image at zoom 1. */
  imageSize: Size;
  panZoom: PanZoom;
}

export function fitImageSize(imageSize: Size, viewSize: Size, fit: ImageFit): Size {
  const scales = [viewSize.width / imageSize.width, viewSize.height / imageSize.height];
  const scale = fit === 'cover' ? Math.max(...scales) : Math.min(...scales);
  return { width: imageSize.width * scale, height: imageSize.height * scale };
}

/** Converts view points to normalised image coordinates. */
export function toImagePoint({ viewSize, imageSize, panZoom }: Viewport, point: Point): Point {
  const x = (point.x - viewSize.width / 2 - panZoom.x) / (imageSize.width * panZoom.zoom);
  const y = (point.y - viewSize.height / 2 - panZoom.y) / (imageSize.height * panZoom.zoom);
  return { x: 0.5 + x, y: 0.5 + y };
}

/** The inverse of `toImagePoint`. */
export function toViewPoint({ viewSize, imageSize, panZoom }: Viewport, { x, y }: Point): Point {
  return {
    x: viewSize.width / 2 + panZoom.x + (x - 0.5) * imageSize.width * panZoom.zoom,
    y: viewSize.height / 2 + panZoom.y + (y - 0.5) * imageSize.height * panZoom.zoom,
  };
}

function clampOffset(offset: number, imageLength: number, viewLength: number): number {
  const maxOffset = Math.max(0, (imageLength - viewLength) / 2);
  return Math.max(-maxOffset, Math.min(maxOffset, offset));
}

function clampPanZoom({ viewSize, imageSize }: Viewport, { zoom, x, y }: PanZoom): PanZoom {
  return {
    zoom,
    x: clampOffset(x, imageSize.width * zoom, viewSize.width),
    y: clampOffset(y, imageSize.height * zoom, viewSize.height),
  };
}

/** Moves the image by `delta` view points, at most until its edge meets the view's edge. */
export function applyPan(viewport: Viewport, delta: Point): PanZoom {
  const { zoom, x, y } = viewport.panZoom;
  return clampPanZoom(viewport, { zoom, x: x + delta.x, y: y + delta.y });
}

/** Multiplies the zoom by `factor`, keeping the image point under the view point `focus` in position. */
export function applyZoom(viewport: Viewport, factor: number, focus: Point): PanZoom {
  const { viewSize, panZoom } = viewport;
  const zoom = Math.max(1, Math.min(MAX_ZOOM, panZoom.zoom * factor));
  const ratio = zoom / panZoom.zoom;
  const focusX = focus.x - viewSize.width / 2;
  const focusY = focus.y - viewSize.height / 2;
  return clampPanZoom(viewport, {
    zoom,
    x: focusX + (panZoom.x - focusX) * ratio,
    y: focusY + (panZoom.y - focusY) * ratio,
  });
}
