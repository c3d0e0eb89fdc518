import { getFrameUri, type ImageFit, type Size, type Viewport } from '@nearhand/shared/marks';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCallMarks } from '../../hooks/marks/useCallMarks';
import { useObservable, useObservableSelector } from '../../hooks/marks/useObservable';
import type { CanvasInput } from './canvas-input.types';
import { DrawingCanvas } from './DrawingCanvas';
import { PointerLayer } from './PointerLayer';
import { ShapeLayer } from './ShapeLayer';
import { CanvasPlaceholder } from './CanvasPlaceholder';
import { TextMarkSheet } from './TextMarkSheet';

const PROVISIONAL_OPACITY = 0.65;

interface AnnotationLayerProps {
  /** The intrinsic size of the subject's video. Null while there is none. */
  videoSize: Size | null;
  fit: ImageFit;
  canDraw: boolean;
}

/** Re-renders on every tracked frame. */
function SceneLayers({ viewport }: { viewport: Viewport }): ReactNode {
  const { callMarks, annotator } = useCallMarks();
  const { confirmed, provisional } = useObservable(annotator.scene);
  return (
    <>
      <ShapeLayer
        testID="confirmed-marks"
        shapes={confirmed.map(({ shape }) => shape)}
        viewport={viewport}
        weight="bold"
      />
      <ShapeLayer
        testID="provisional-marks"
        shapes={provisional.map(({ shape }) => shape)}
        viewport={viewport}
        weight="bold"
        opacity={PROVISIONAL_OPACITY}
      />
      <PointerLayer input={callMarks.input} canvasId={annotator.canvasId} viewport={viewport} />
    </>
  );
}

/** Covers the call's stage, on which the subject's video is centered with `fit` and never flipped. */
export function AnnotationLayer({ videoSize, fit, canDraw }: AnnotationLayerProps): ReactNode {
  const { callMarks, annotator, toolSelection } = useCallMarks();
  const isFrozen = useObservableSelector(annotator.scene, (scene) => scene.isFrozen);
  const frozenFrame = useObservableSelector(annotator.scene, (scene) => scene.frozenFrame);
  const imageSize = isFrozen ? frozenFrame : videoSize;
  const { tool, color } = toolSelection;
  const input: CanvasInput = {
    tool,
    color,
    recorder: annotator.recorder,
    onPointerMove: (point) => callMarks.input.sendPointer(point, color, annotator.canvasId),
  };

  return (
    <>
      <View testID="annotation-layer" style={[StyleSheet.absoluteFill, !canDraw && styles.readOnly]}>
        {isFrozen && !frozenFrame && <CanvasPlaceholder />}
        {imageSize && (
          <DrawingCanvas
            imageSize={imageSize}
            imageUri={frozenFrame ? getFrameUri(frozenFrame) : undefined}
            fit={fit}
            input={canDraw ? input : undefined}
            renderLayers={(viewport) => <SceneLayers viewport={viewport} />}
          />
        )}
      </View>
      <TextMarkSheet recorder={annotator.recorder} />
    </>
  );
}

const styles = StyleSheet.create({ readOnly: { pointerEvents: 'none' } });
