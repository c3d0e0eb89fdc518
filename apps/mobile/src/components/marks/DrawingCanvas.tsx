import type { ImageFit, Size, Viewport } from '@nearhand/shared/marks';
import { useEffect, type ReactNode } from 'react';
import { Image, StyleSheet, View, type ViewStyle } from 'react-native';
import { useViewport } from '../../hooks/marks/useViewport';
import type { CanvasInput } from './canvas-input.types';
import { CanvasControls } from './CanvasControls';
import { CanvasGestures } from './CanvasGestures';

export interface DrawingCanvasProps {
  /** The intrinsic size of the video, photo or page. */
  imageSize: Size;
  /** Without `imageUri` and `backgroundColor` the canvas is transparent. */
  imageUri?: string;
  backgroundColor?: string;
  fit?: ImageFit;
  /** Omit for a read-only canvas. */
  input?: CanvasInput;
  zoomable?: boolean;
  onZoomChange?: (zoom: number) => void;
  /** Rendered beside the zoom buttons. */
  extraControls?: ReactNode;
  renderLayers?: (viewport: Viewport) => ReactNode;
}

function getImageStyle({ imageSize, panZoom }: Viewport): ViewStyle {
  const { zoom, x, y } = panZoom;
  return {
    ...imageSize,
    transform: [{ translateX: x }, { translateY: y }, { scale: zoom }],
  };
}

/** The drawing surface for live video, frozen frames, whiteboards, PDFs and photos. It fills its parent. */
export function DrawingCanvas({
  imageSize,
  imageUri,
  backgroundColor,
  fit = 'contain',
  input,
  zoomable = false,
  onZoomChange,
  extraControls,
  renderLayers,
}: DrawingCanvasProps): ReactNode {
  const { viewport, handleLayout, panBy, zoomBy } = useViewport(imageSize, fit);
  const zoom = viewport?.panZoom.zoom ?? 1;
  useEffect(() => onZoomChange?.(zoom), [onZoomChange, zoom]);

  return (
    <>
      <View testID="drawing-canvas" style={styles.canvas} onLayout={handleLayout}>
        {viewport && (
          <View testID="canvas-image" style={[getImageStyle(viewport), { backgroundColor }]}>
            {imageUri ? (
              <Image source={{ uri: imageUri }} resizeMethod="scale" fadeDuration={0} style={styles.image} />
            ) : null}
          </View>
        )}
        {viewport && renderLayers?.(viewport)}
        {viewport && (input || zoomable) && (
          <CanvasGestures
            viewport={viewport}
            input={input}
            onPan={zoomable ? panBy : undefined}
            onZoom={zoomable ? zoomBy : undefined}
          />
        )}
      </View>
      {zoomable && (
        <CanvasControls zoom={zoom} onZoom={zoomBy}>
          {extraControls}
        </CanvasControls>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  image: { width: '100%', height: '100%' },
});
