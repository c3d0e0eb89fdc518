import type { TrendPoint } from '@nearhand/shared/assets';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

const WIDTH = 140;
const HEIGHT = 28;
const PADDING = 2;

function toPolylinePoints(trend: readonly TrendPoint[]): string {
  const values = trend.map(({ value }) => value);
  const minValue = Math.min(...values);
  const valueRange = Math.max(...values) - minValue;
  const startTime = trend[0]?.at ?? 0;
  const durationMs = (trend.at(-1)?.at ?? 0) - startTime;
  if (durationMs === 0 || valueRange === 0) return `0,${HEIGHT / 2} ${WIDTH},${HEIGHT / 2}`;
  return trend
    .map(({ at, value }) => {
      const x = (WIDTH * (at - startTime)) / durationMs;
      const y = HEIGHT - PADDING - ((HEIGHT - 2 * PADDING) * (value - minValue)) / valueRange;
      return `${x.toFixed(1)},${y.toFixed(1)}`;
    })
    .join(' ');
}

/** A sparkline. A single point has no history, so it is drawn as a dashed line. */
export function TrendPlot({ trend, color }: { trend: readonly TrendPoint[]; color: string }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
        <Polyline
          points={toPolylinePoints(trend)}
          fill="none"
          stroke={color}
          strokeWidth={1.5}
          strokeLinejoin="round"
          strokeDasharray={trend.length < 2 ? '2 4' : undefined}
          vectorEffect="non-scaling-stroke"
        />
      </Svg>
    </View>
  );
}
