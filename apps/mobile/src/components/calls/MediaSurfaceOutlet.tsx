import type { MediaSession, Tile } from '@nearhand/shared/calls';
import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SurfaceHost } from './SurfacePortal';

/** Fills its parent with the call's video, laid out as `tiles`. The most recently mounted outlet gets the video. */
export function MediaSurfaceOutlet({ session, tiles }: { session: MediaSession; tiles: Tile[] }): ReactNode {
  const tilesJson = JSON.stringify(tiles);
  useLayoutEffect(
    () => void session.setTiles(JSON.parse(tilesJson) as Tile[]).catch(console.warn),
    [session, tilesJson],
  );

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.outlet]}>
      <SurfaceHost />
    </View>
  );
}

const styles = StyleSheet.create({ outlet: { pointerEvents: 'none' } });
