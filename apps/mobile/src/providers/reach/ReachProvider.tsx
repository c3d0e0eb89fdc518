import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { IncomingCall } from '../../components/reach/IncomingCall';
import { TransferCallBar } from '../../components/reach/TransferCallBar';
import { useActivityToasts } from '../../hooks/reach/useActivityToasts';
import { useCallLifecycle } from '../../hooks/reach/useCallLifecycle';
import { useLiveCalls } from '../../hooks/reach/useLiveCalls';
import { useMessageDelivery } from '../../hooks/reach/useMessageDelivery';
import { usePresenceHeartbeat } from '../../hooks/reach/usePresenceHeartbeat';
import { usePushRegistration } from '../../hooks/reach/usePushRegistration';
import { usePreferences } from '../../hooks/usePreferences';
import type { LiveCalls } from '../../services/reach/live-calls.api';

const NO_CALLS: LiveCalls = { current: null, otherDeviceCall: null, replies: [], views: [] };

/** Keeps the user reachable on every screen: presence, ringing, receipts and notifications. */
export function ReachProvider({ children }: PropsWithChildren): ReactNode {
  const { current, otherDeviceCall, replies } = useLiveCalls().data ?? NO_CALLS;
  const [{ handsFree }] = usePreferences();
  const joinedCall = current?.phase === 'incoming' ? null : current;

  usePresenceHeartbeat(joinedCall !== null || otherDeviceCall !== null);
  useCallLifecycle(current, replies);
  useMessageDelivery();
  useActivityToasts();
  usePushRegistration();

  const hasBar = otherDeviceCall !== null;
  // The bar applies the bottom inset, so the screens above it must not apply it again.
  const insets = useSafeAreaInsets();
  const screenInsets = useMemo(() => (hasBar ? { ...insets, bottom: 0 } : insets), [hasBar, insets]);

  return (
    <>
      <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
      {otherDeviceCall && <TransferCallBar current={otherDeviceCall} />}
      {current?.phase === 'incoming' && !handsFree && (
        <IncomingCall key={current.call.id} current={current} />
      )}
    </>
  );
}
