import {
  computeStrokeGeometry,
  hasSameItems,
  toImagePoint,
  type MarkWeight,
  type Shape,
  type Size,
  type Viewport,
} from '@nearhand/shared/marks';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { MarkLabel } from './MarkLabel';

/** Strokes render in memoised batches, so adding one to a large board re-renders one batch. */
const BATCH_SIZE = 50;

interface StrokeBatchProps {
  strokes: readonly Shape[];
  imageSize: Size;
  weight: MarkWeight;
}

const StrokePath = memo(function StrokePath({
  stroke,
  imageSize,
  weight,
}: Omit<StrokeBatchProps, 'strokes'> & { stroke: Shape }): ReactNode {
  return (
    <Path
      testID={`mark-${stroke.kind}`}
      {...computeStrokeGeometry(stroke, imageSize, weight)}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});

const StrokeBatch = memo(
  function StrokeBatch({ strokes, imageSize, weight }: StrokeBatchProps): ReactNode {
    return (
      <G>
        {strokes.map((stroke, index) => (
          <StrokePath key={index} stroke={stroke} imageSize={imageSize} weight={weight} />
        ))}
      </G>
    );
  },
  (previous, next) =>
    previous.imageSize === next.imageSize &&
    previous.weight === next.weight &&
    hasSameItems(previous.strokes, next.strokes),
);

/** The visible region in unzoomed image points. Zooming through the viewBox keeps strokes sharp on a phone. */
function getViewBox(viewport: Viewport): string {
  const { viewSize, imageSize, panZoom } = viewport;
  const origin = toImagePoint(viewport, { x: 0, y: 0 });
  return [
    origin.x * imageSize.width,
    origin.y * imageSize.height,
    viewSize.width / panZoom.zoom,
    viewSize.height / panZoom.zoom,
  ].join(' ');
}

interface ShapeLayerProps {
  shapes: readonly Shape[];
  viewport: Viewport;
  weight: MarkWeight;
  opacity?: number;
  testID?: string;
}

/** Covers the whole canvas. Finished and unfinished shapes use separate layers, which repaint independently. */
export function ShapeLayer({ shapes, viewport, weight, opacity, testID }: ShapeLayerProps): ReactNode {
  if (shapes.length === 0) return null;
  const { viewSize, imageSize } = viewport;
  const labels = shapes.filter(({ kind }) => kind === 'text');
  const strokes = shapes.filter(({ kind }) => kind !== 'text');
  const batches = Array.from({ length: Math.ceil(strokes.length / BATCH_SIZE) }, (_, index) =>
    strokes.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
  return (
    <View testID={testID} style={[StyleSheet.absoluteFill, styles.layer, { opacity }]}>
      <Svg width={viewSize.width} height={viewSize.height} viewBox={getViewBox(viewport)}>
        {batches.map((batch, index) => (
          <StrokeBatch key={index} strokes={batch} imageSize={imageSize} weight={weight} />
        ))}
      </Svg>
      {labels.map((label, index) => (
        <MarkLabel key={index} shape={label} viewport={viewport} weight={weight} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // `backfaceVisibility` gives the layer its own compositor surface in a browser.
  layer: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
    backfaceVisibility: 'hidden',
  },
});
