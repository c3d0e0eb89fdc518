import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';
import { getAppDependencies } from '../../config/dependencies';
import { useCurrentScreen } from '../../navigation/useCurrentScreen';
import { registerAddress, registerDevice } from '../../services/reach/push.api';
import '../../store/reach/push.listener';
import { useConnection } from '../offline/useConnection';
import { useIsAppActive } from './useIsAppActive';

/** Keeps this device's push address registered, and opens the screen of a tapped notification. */
export function usePushRegistration(): void {
  const { push } = getAppDependencies();
  const { online } = useConnection();
  const isAppActive = useIsAppActive();
  const isNavigationReady = useCurrentScreen() !== undefined;
  const linkTo = useLinkTo();

  // Runs on each return to the foreground, because the permission can change in the system settings.
  useEffect(() => {
    if (online && isAppActive) registerDevice().catch(console.warn);
  }, [online, isAppActive]);

  useEffect(
    () => push.addAddressListener((address) => void registerAddress(address).catch(console.warn)),
    [push],
  );

  useEffect(
    () => (isNavigationReady ? push.addTapListener((path) => linkTo(`/${path}`)) : undefined),
    [push, isNavigationReady, linkTo],
  );
}
