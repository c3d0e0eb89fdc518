import {
  createContext,
  useContext,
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

const SetHostNameContext = createContext<Dispatch<SetStateAction<string | undefined>> | null>(null);

/**
 * Mounts `surface` once and reparents its native view into the most recently mounted `SurfaceHost`. Remounting
 * it instead would reload the web view and drop the call.
 */
export function SurfaceProvider({ surface, children }: PropsWithChildren<{ surface: ReactNode }>): ReactNode {
  const [hostName, setHostName] = useState<string>();
  return (
    <PortalProvider>
      {surface ? (
        <View aria-hidden style={styles.hidden}>
          <Portal hostName={hostName} style={StyleSheet.absoluteFill}>
            {surface}
          </Portal>
        </View>
      ) : null}
      <SetHostNameContext value={setHostName}>{children}</SetHostNameContext>
    </PortalProvider>
  );
}

export function SurfaceHost(): ReactNode {
  const setHostName = useContext(SetHostNameContext);
  const hostName = useId();
  useLayoutEffect(() => {
    setHostName?.(hostName);
    return () => setHostName?.((current) => (current === hostName ? undefined : current));
  }, [hostName, setHostName]);
  return <PortalHost name={hostName} style={StyleSheet.absoluteFill} />;
}

const styles = StyleSheet.create({
  // One point, not zero, so that the web view still counts as visible.
  hidden: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', pointerEvents: 'none' },
});
