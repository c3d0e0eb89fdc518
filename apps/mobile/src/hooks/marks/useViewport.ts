import {
  applyPan,
  applyZoom,
  fitImageSize,
  INITIAL_PAN_ZOOM,
  type ImageFit,
  type Point,
  type Size,
  type Viewport,
} from '@nearhand/shared/marks';
import { useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface ViewportControls {
  /** Null until the view has been laid out. */
  viewport: Viewport | null;
  handleLayout: (event: LayoutChangeEvent) => void;
  panBy: (delta: Point) => void;
  /** `focus` defaults to the view's center. */
  zoomBy: (factor: number, focus?: Point) => void;
}

export function useViewport({ width, height }: Size, fit: ImageFit): ViewportControls {
  const [viewSize, setViewSize] = useState<Size | null>(null);
  const [panZoom, setPanZoom] = useState(INITIAL_PAN_ZOOM);
  const imageSize = useMemo(
    () => viewSize && fitImageSize({ width, height }, viewSize, fit),
    [width, height, viewSize, fit],
  );
  const viewport = useMemo(
    () => viewSize && imageSize && { viewSize, imageSize, panZoom },
    [viewSize, imageSize, panZoom],
  );

  return {
    viewport,
    handleLayout({ nativeEvent: { layout } }): void {
      if (layout.width === 0 || layout.height === 0) return;
      // A new width means the device was rotated, which invalidates the pan offset.
      if (layout.width !== viewSize?.width) setPanZoom(INITIAL_PAN_ZOOM);
      setViewSize({ width: layout.width, height: layout.height });
    },
    panBy(delta): void {
      if (viewport) setPanZoom((current) => applyPan({ ...viewport, panZoom: current }, delta));
    },
    zoomBy(factor, focus): void {
      if (!viewport) return;
      const center = { x: viewport.viewSize.width / 2, y: viewport.viewSize.height / 2 };
      setPanZoom((current) => applyZoom({ ...viewport, panZoom: current }, factor, focus ?? center));
    },
  };
}
