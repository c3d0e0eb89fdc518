import type { Tile } from '@nearhand/shared/calls';
import {
  createContext,
  useContext,
  useEffect,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal, PortalHost, PortalProvider } from 'react-native-teleport';
import { useCallMedia } from '../../hooks/calls/useCallMedia';

/** A plain object, because the library's web views apply it as CSS. */
const FILL_STYLE = { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 } as const;

const SetHostNameContext = createContext<Dispatch<SetStateAction<string | undefined>> | null>(null);

/**
 * Mounts `surface` once and reparents it into the most recently mounted `MediaSurfaceOutlet`. Remounting it
 * instead would reload the phone's web view and drop the call.
 */
export function MediaSurfaceProvider({
  surface,
  children,
}: PropsWithChildren<{ surface: ReactNode }>): ReactNode {
  const [hostName, setHostName] = useState<string>();
  return (
    <PortalProvider>
      {surface ? (
        <View aria-hidden style={styles.hidden}>
          <Portal hostName={hostName} style={FILL_STYLE}>
            {surface}
          </Portal>
        </View>
      ) : null}
      <SetHostNameContext value={setHostName}>{children}</SetHostNameContext>
    </PortalProvider>
  );
}

/** Fills its parent with the call's video, laid out as `tiles`. */
export function MediaSurfaceOutlet({ tiles }: { tiles: Tile[] }): ReactNode {
  const { session } = useCallMedia();
  const setHostName = useContext(SetHostNameContext);
  const hostName = useId();
  const tilesJson = JSON.stringify(tiles);

  useLayoutEffect(() => {
    setHostName?.(hostName);
    return () => setHostName?.((current) => (current === hostName ? undefined : current));
  }, [hostName, setHostName]);
  useEffect(
    () => void session.setTiles(JSON.parse(tilesJson) as Tile[]).catch(console.warn),
    [session, tilesJson],
  );

  return (
    <View aria-hidden style={styles.outlet}>
      <PortalHost name={hostName} style={FILL_STYLE} />
    </View>
  );
}

const styles = StyleSheet.create({
  // One point, not zero: WebKit suspends a page whose view has no size.
  hidden: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', pointerEvents: 'none' },
  outlet: { ...FILL_STYLE, pointerEvents: 'none' },
});
