import { useEffect, useState } from 'react';
import { getAppDependencies } from '../../config/dependencies';
import type { PushStatus } from '../../services/reach/push-channel.types';
import { registerDevice } from '../../services/reach/push.api';
import { useCurrentScreen } from '../../navigation/useCurrentScreen';
import { useAction, type Action } from '../useAction';
import { useIsAppActive } from './useIsAppActive';

/** `status` is undefined until it has been read. */
export function usePushStatus(): { status: PushStatus | undefined; enablePush: Action<[]> } {
  const { push } = getAppDependencies();
  const isAppActive = useIsAppActive();
  const currentScreen = useCurrentScreen();
  const [status, setStatus] = useState<PushStatus>();

  // The permission can change in the system settings or on another screen.
  useEffect(() => {
    push.getStatus().then(setStatus, console.warn);
  }, [push, isAppActive, currentScreen]);

  const enablePush = useAction(async () => {
    await push.requestPermission();
    await registerDevice();
    setStatus(await push.getStatus());
  });
  return { status, enablePush };
}
