import { getActiveMembers, isCallLive } from '@nearhand/shared/reach';
import { CommonActions, StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOptionalCallMedia } from '../../hooks/calls/useCallMedia';
import { useCallView } from '../../hooks/reach/useCallView';
import { useCurrentCall } from '../../hooks/reach/useCurrentCall';
import { useMember } from '../../hooks/useMember';
import { useGoBack } from '../../navigation/useGoBack';
import { CallMarksProvider } from '../../providers/marks/CallMarksProvider';
import { AsyncContent } from '../common/AsyncContent';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { ConnectingPlaceholder } from './ConnectingPlaceholder';
import { StagePlaceholder } from './StagePlaceholder';

/** Screens that only led to this call. Leaving the call returns to the work underneath them. */
const DIALING_SCREENS = ['Contacts', 'CallSummary'];

function useDialingScreensRemoval(isActive: boolean): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (!isActive) return;
    navigation.dispatch((state) => {
      const routes = state.routes.filter(({ name }) => !DIALING_SCREENS.includes(name));
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }, [isActive, navigation]);
}

/**
 * Renders `children` while this device is in the call `callId`, and the reason otherwise. When the user's part
 * in the call ends, it replaces the screen with the summary.
 */
export function CallGate({ callId, children }: PropsWithChildren<{ callId: string }>): ReactNode {
  const { t } = useTranslation();
  const member = useMember();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const goBack = useGoBack();
  const currentCall = useCurrentCall();
  const media = useOptionalCallMedia();
  const liveView = useCallView(callId);

  const view = liveView.data;
  const isCurrent = currentCall?.call.id === callId;
  const isParticipating =
    view && isCallLive(view.state) && getActiveMembers(view).some(({ id }) => id === member.id);
  const hasEnded = Boolean(view) && !isCurrent && !isParticipating;

  const isActive = isCurrent && currentCall.phase === 'active';
  useDialingScreensRemoval(isActive);
  // An unconfirmed hang-up has an estimated time, which can precede the answer and read as a cancellation.
  const [wasActive, setWasActive] = useState(isActive);
  if (isActive && !wasActive) setWasActive(true);

  const leaveScreen = useEffectEvent(() => {
    const isOwnCancellation = !wasActive && view?.endReason === 'cancelled' && view.call.hostId === member.id;
    if (isOwnCancellation) goBack();
    else navigation.dispatch(StackActions.replace('CallSummary', { callId }));
  });
  useEffect(() => {
    if (hasEnded && isFocused) leaveScreen();
  }, [hasEnded, isFocused]);

  if (isCurrent && media && !media.state.superseded) {
    return (
      <CallMarksProvider callId={callId} session={media.session} subjectId={media.mainFeedId}>
        {children}
      </CallMarksProvider>
    );
  }
  if (hasEnded) return <StagePlaceholder message={t('calls.ended')} />;
  if (isCurrent && !media) return <ConnectingPlaceholder call={currentCall} />;
  return (
    <Screen title={t('calls.title')}>
      <AsyncContent live={liveView}>
        {() => (
          <EmptyState
            testID="call-elsewhere"
            icon="devices"
            title={t('calls.elsewhere.title')}
            message={t('calls.elsewhere.message')}
          />
        )}
      </AsyncContent>
    </Screen>
  );
}
