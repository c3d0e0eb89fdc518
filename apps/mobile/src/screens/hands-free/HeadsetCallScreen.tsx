import { getJoinedFeeds } from '@nearhand/shared/calls';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CallGate } from '../../components/calls/CallGate';
import { CallStage } from '../../components/calls/CallStage';
import { CommandButton } from '../../components/hands-free/CommandButton';
import { HeadsetBanner } from '../../components/hands-free/HeadsetBanner';
import { HeadsetScreen } from '../../components/hands-free/HeadsetScreen';
import { MediaFrame } from '../../components/hands-free/MediaFrame';
import { HomeCommand } from '../../components/hands-free/NavigationCommands';
import { useCallChat } from '../../hooks/calls/useCallChat';
import { useCallMedia } from '../../hooks/calls/useCallMedia';
import { useCallWhiteboard } from '../../hooks/marks/useCallWhiteboard';
import { useCallActions } from '../../hooks/reach/useCallActions';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import { useParams } from '../../navigation/useParams';

const CHAT_DISPLAY_MS = 30_000;
const DEVICE_KINDS = ['microphone', 'camera'] as const;

/** Shows only the most relevant notice, so that the video keeps most of the display. */
function CallNotice(): ReactNode {
  const { t } = useTranslation();
  const { call, state, controls } = useCallMedia();
  const now = useNow(5000);
  const message = useCallChat(call.call.id).messages.data?.find(({ senderId }) => senderId !== call.me.id);
  const failedDevice = DEVICE_KINDS.find((kind) => state.deviceErrors[kind] !== null);
  const { stillsOnly } = state.self;

  if (message && now - message.sentAt < CHAT_DISPLAY_MS) {
    return (
      <HeadsetBanner icon="message-outline" tone="primary" text={`${message.senderName}: ${message.text}`} />
    );
  }
  if (stillsOnly || state.stillsRecommended) {
    return (
      <HeadsetBanner icon="signal-cellular-outline" text={t('calls.stillsOffer.title')}>
        <CommandButton
          compact
          label={t(stillsOnly ? 'handsFree.commands.useVideo' : 'handsFree.commands.useStills')}
          onPress={() => controls.setStillsOnly(!stillsOnly)}
        />
      </HeadsetBanner>
    );
  }
  if (!failedDevice) return null;
  const isDenied = state.deviceErrors[failedDevice] === 'denied';
  return (
    <HeadsetBanner
      icon="alert"
      text={t(isDenied ? `offline.permissions.${failedDevice}` : `calls.deviceErrors.${failedDevice}`)}
    />
  );
}

/** Gives the stage the video's aspect ratio, so that marks near the edges of the picture stay visible. */
function UncroppedStage(): ReactNode {
  const { state, mainFeedId } = useCallMedia();
  const whiteboard = useCallWhiteboard();
  const frameSize = getJoinedFeeds(state).find(({ userId }) => userId === mainFeedId)?.frameSize;
  const size =
    frameSize && !whiteboard.isOpen ? { aspectRatio: frameSize.width / frameSize.height } : styles.fullWidth;
  return (
    <MediaFrame>
      <View style={[styles.stage, size]}>
        <CallStage mainFeedOnly />
      </View>
    </MediaFrame>
  );
}

function CallLayout(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { call: current, state, controls } = useCallMedia();
  const whiteboard = useCallWhiteboard();
  const leave = useAction(useCallActions().leaveCall);
  const { runId } = current.call;
  const { microphone, torch } = state.self;
  const names = current.others.map(({ name }) => name).join(t('reach.listSeparator'));

  const commands = (
    <>
      {runId ? (
        <CommandButton
          label={t('handsFree.commands.showStep')}
          onPress={() => navigation.navigate('Runner', { runId }, { pop: true })}
        />
      ) : (
        <HomeCommand />
      )}
      <CommandButton
        label={t(microphone ? 'handsFree.commands.mute' : 'handsFree.commands.unmute')}
        onPress={() => controls.setMicrophone(!microphone)}
      />
      {whiteboard.isOpen ? (
        <CommandButton label={t('handsFree.commands.closeBoard')} onPress={() => whiteboard.setOpen(false)} />
      ) : (
        <CommandButton
          label={t('handsFree.commands.takePhoto')}
          disabled={current.phase !== 'active'}
          onPress={controls.takePhoto}
        />
      )}
      {torch !== null && (
        <CommandButton label={t('handsFree.commands.flashlight')} onPress={() => controls.setTorch(!torch)} />
      )}
      <CommandButton destructive label={t('handsFree.commands.endCall')} onPress={leave.run} />
    </>
  );
  return (
    <HeadsetScreen testID="headset-call" title={t('handsFree.call.title', { names })} commands={commands}>
      <UncroppedStage />
      <CallNotice />
    </HeadsetScreen>
  );
}

export function HeadsetCallScreen(): ReactNode {
  return (
    <CallGate callId={useParams<'Call'>().callId}>
      <CallLayout />
    </CallGate>
  );
}

const styles = StyleSheet.create({
  stage: { height: '100%', maxWidth: '100%', alignSelf: 'center' },
  fullWidth: { width: '100%' },
});
