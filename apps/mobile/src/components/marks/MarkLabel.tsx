import {
  computeLabelGeometry,
  getAnchorPoint,
  toViewPoint,
  type MarkWeight,
  type Shape,
  type Viewport,
} from '@nearhand/shared/marks';
import { memo, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

interface MarkLabelProps {
  shape: Shape;
  viewport: Viewport;
  weight: MarkWeight;
}

/**
 * A text mark, positioned from the center of its parent. It is native text because react-native-svg draws glyph by
 * glyph on Android, which breaks Arabic shaping.
 */
export const MarkLabel = memo(function MarkLabel({ shape, viewport, weight }: MarkLabelProps): ReactNode {
  const { viewSize, imageSize, panZoom } = viewport;
  const zoomedSize = { width: imageSize.width * panZoom.zoom, height: imageSize.height * panZoom.zoom };
  const { lines, fontSize, lineHeight, color, ...box } = computeLabelGeometry(shape, zoomedSize, weight);
  const { x, y } = toViewPoint(viewport, getAnchorPoint(shape));
  const transform = [{ translateX: x - viewSize.width / 2 }, { translateY: y - viewSize.height / 2 }];
  return (
    <View testID="mark-text" style={[styles.box, box, { transform }]}>
      <Text
        adjustsFontSizeToFit
        allowFontScaling={false}
        numberOfLines={lines.length}
        style={[styles.text, { fontSize, lineHeight, color }]}
      >
        {lines.join('\n')}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  box: { position: 'absolute', justifyContent: 'center' },
  text: { fontWeight: '700', textAlign: 'center' },
});
