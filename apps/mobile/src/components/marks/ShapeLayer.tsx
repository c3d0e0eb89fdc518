import {
  computeShapeGeometry,
  hasSameItems,
  toImagePoint,
  transformShape,
  type Homography,
  type MarkWeight,
  type Shape,
  type Size,
  type Viewport,
} from '@nearhand/shared/marks';
import { memo, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';

/** Shapes render in memoised batches, so adding one to a large board re-renders one batch. */
const BATCH_SIZE = 50;
const HORIZONTAL_FLIP: Homography = [-1, 0, 1, 0, 1, 0, 0, 0, 1];
/** SVG text defaults to the system font on a phone and to a serif font in a browser. */
const FONT_FAMILY = Platform.select({ web: 'system-ui, sans-serif' });

interface RenderOptions {
  imageSize: Size;
  weight: MarkWeight;
  mirrored: boolean;
}

const ShapeView = memo(function ShapeView({
  shape,
  imageSize,
  weight,
  mirrored,
}: RenderOptions & { shape: Shape }): ReactNode {
  // The points are mirrored and not the SVG, so that text stays readable.
  const geometry = computeShapeGeometry(
    mirrored ? transformShape(shape, HORIZONTAL_FLIP) : shape,
    imageSize,
    weight,
  );
  const testID = `mark-${shape.kind}`;
  if (geometry.type === 'stroke') {
    return (
      <Path testID={testID} {...geometry.path} fill="none" strokeLinecap="round" strokeLinejoin="round" />
    );
  }
  return (
    <G testID={testID}>
      <Rect {...geometry.box} />
      {geometry.lines.map(({ text, ...attributes }, index) => (
        <Text key={index} {...attributes} fontFamily={FONT_FAMILY} fontWeight="bold" textAnchor="middle">
          {text}
        </Text>
      ))}
    </G>
  );
});

const ShapeBatch = memo(
  function ShapeBatch({ shapes, ...options }: RenderOptions & { shapes: readonly Shape[] }): ReactNode {
    return (
      <G>
        {shapes.map((shape, index) => (
          <ShapeView key={index} shape={shape} {...options} />
        ))}
      </G>
    );
  },
  (previous, next) =>
    previous.imageSize === next.imageSize &&
    previous.weight === next.weight &&
    previous.mirrored === next.mirrored &&
    hasSameItems(previous.shapes, next.shapes),
);

/** The visible region in unzoomed image points. Zooming through the viewBox keeps strokes sharp on a phone. */
function getViewBox(viewport: Viewport): string {
  const { viewSize, imageSize, panZoom } = viewport;
  const origin = toImagePoint({ ...viewport, mirrored: false }, { x: 0, y: 0 });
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

/** One SVG over the whole canvas. Finished and unfinished shapes use separate layers, which repaint independently. */
export function ShapeLayer({ shapes, viewport, weight, opacity, testID }: ShapeLayerProps): ReactNode {
  if (shapes.length === 0) return null;
  const { viewSize, imageSize, mirrored } = viewport;
  const batches = Array.from({ length: Math.ceil(shapes.length / BATCH_SIZE) }, (_, index) =>
    shapes.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
  return (
    <View testID={testID} style={[StyleSheet.absoluteFill, styles.layer, { opacity }]}>
      <Svg width={viewSize.width} height={viewSize.height} viewBox={getViewBox(viewport)}>
        {batches.map((batch, index) => (
          <ShapeBatch key={index} shapes={batch} imageSize={imageSize} weight={weight} mirrored={mirrored} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // `backfaceVisibility` gives the layer its own compositor surface in a browser.
  layer: { pointerEvents: 'none', backfaceVisibility: 'hidden' },
});
