import { useEffect, useState } from 'react';
import { useConnection } from '../offline/useConnection';
import { useCallMedia } from './useCallMedia';

export const CONNECTION_STALL_MS = 20_000;

/** True once a joined member has had no media connection for `CONNECTION_STALL_MS` while the server is reachable. */
export function useIsConnectionStalled(): boolean {
  const { call, state } = useCallMedia();
  const { online } = useConnection();
  const hasConnected = (memberId: string): boolean =>
    state.peers.some(
      ({ userId, connectionState }) => userId === memberId && connectionState !== 'connecting',
    );
  const isConnecting =
    online && call.others.some(({ id, status }) => status === 'joined' && !hasConnected(id));

  const [isStalled, setIsStalled] = useState(false);
  useEffect(() => {
    if (!isConnecting) return undefined;
    const timer = setTimeout(() => setIsStalled(true), CONNECTION_STALL_MS);
    return () => {
      clearTimeout(timer);
      setIsStalled(false);
    };
  }, [isConnecting]);
  return isStalled;
}
