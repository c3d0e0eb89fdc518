import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CallBanners } from '../../components/calls/CallBanners';
import { CallControlBar } from '../../components/calls/CallControlBar';
import { CallGate } from '../../components/calls/CallGate';
import { CallPanelSheet, CallSidePanel } from '../../components/calls/CallPanels';
import { CallStage } from '../../components/calls/CallStage';
import { ControlConsentCard } from '../../components/calls/ControlPrompts';
import { RemoteStillViewer } from '../../components/calls/RemoteStillViewer';
import { StillsOffer } from '../../components/calls/StillsOffer';
import { IconButton } from '../../components/common/IconButton';
import { LightStatusBar } from '../../components/common/LightStatusBar';
import { AnnotationToolbar } from '../../components/marks/AnnotationToolbar';
import { AddParticipantSheet } from '../../components/reach/AddParticipantSheet';
import { useUnreadChatCount } from '../../hooks/calls/useCallChat';
import type { CallPanel } from '../../hooks/calls/useCallCommands';
import { useCallMedia } from '../../hooks/calls/useCallMedia';
import { useCallWhiteboard } from '../../hooks/marks/useCallWhiteboard';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useGoBack } from '../../navigation/useGoBack';
import { useParams } from '../../navigation/useParams';
import { makeStyles, spacing, useTheme } from '../../theme';

function CallLayout(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const goBack = useGoBack();
  const { call: currentCall, remoteStill } = useCallMedia();
  const { call, phase } = currentCall;
  const whiteboard = useCallWhiteboard();
  const [panel, setPanel] = useState<CallPanel | null>(null);
  const [isAnnotating, setIsAnnotating] = useState(false);
  const [isAddingParticipant, setIsAddingParticipant] = useState(false);
  const unreadCount = useUnreadChatCount(call.id, panel === 'chat', () => setPanel('chat'));
  // Deferred, so that the video and its controls appear before the drawing tools.
  const isLive = useDeferredValue(phase === 'active', false);
  const canDraw = isLive && !whiteboard.isOpen && !remoteStill && (isWide || isAnnotating);

  const minimizeButton = (
    <IconButton
      testID="call-minimize"
      icon="chevron-down"
      label={t('calls.actions.minimize')}
      color={colors.stage.text}
      style={styles.minimize}
      onPress={goBack}
    />
  );

  return (
    <View
      testID="call-screen"
      style={[
        styles.screen,
        { paddingTop: isWide ? 0 : insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {!isWide && <LightStatusBar />}
      <View style={styles.main}>
        <CallStage canDraw={canDraw} headerAction={minimizeButton}>
          <RemoteStillViewer />
          <View style={styles.stageFooter}>
            <StillsOffer />
            <ControlConsentCard />
            {canDraw && <AnnotationToolbar />}
          </View>
        </CallStage>
        <CallBanners />
        <CallControlBar
          isWide={isWide}
          isAnnotating={isAnnotating}
          unreadCount={unreadCount}
          onToggleAnnotating={() => setIsAnnotating(!isAnnotating)}
          onOpenPanel={setPanel}
          onAddParticipant={() => setIsAddingParticipant(true)}
        />
      </View>
      {isWide && (
        <CallSidePanel call={call} panel={panel ?? 'job'} unreadCount={unreadCount} onChange={setPanel} />
      )}
      {!isWide && panel && <CallPanelSheet call={call} panel={panel} onClose={() => setPanel(null)} />}
      <AddParticipantSheet visible={isAddingParticipant} onClose={() => setIsAddingParticipant(false)} />
    </View>
  );
}

export function CallScreen(): ReactNode {
  const { callId } = useParams<'Call'>();
  return (
    <CallGate callId={callId}>
      <CallLayout />
    </CallGate>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: colors.stage.background },
  main: { flex: 1 },
  minimize: { backgroundColor: colors.stage.scrim },
  stageFooter: {
    position: 'absolute',
    start: spacing.md,
    end: spacing.md,
    bottom: spacing.md,
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
}));
