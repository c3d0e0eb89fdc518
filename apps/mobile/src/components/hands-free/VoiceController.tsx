import { useEffect, type ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useSpeakerIds } from '../../hooks/calls/useSpeakerIds';
import { useScreenAwake } from '../../hooks/calls/useScreenAwake';
import { useLandscapeLock } from '../../hooks/hands-free/useLandscapeLock';
import { usePreferences } from '../../hooks/usePreferences';
import { useCurrentScreen } from '../../navigation/useCurrentScreen';
import { useHandsFreeScreen } from '../../navigation/useHandsFreeScreen';
import { voiceSession } from '../../services/hands-free/voice-session';
import { makeStyles, spacing } from '../../theme';
import { Row } from '../common/Row';
import { CallPrompts } from './CallPrompts';
import { HeadsetTheme } from './HeadsetTheme';
import { HomeCommand } from './NavigationCommands';
import { OngoingCallBanner } from './OngoingCallBanner';
import { VoiceFailureBanner } from './VoiceFailureBanner';
import { VoiceStatus } from './VoiceStatus';

/** Shown below screens that have no headset layout, so that the user can always leave them by voice. */
function VoiceBar(): ReactNode {
  const styles = useStyles();
  return (
    <SafeAreaView testID="voice-bar" edges={['bottom', 'left', 'right']} style={styles.bar}>
      <VoiceFailureBanner />
      <OngoingCallBanner />
      <Row style={styles.row}>
        <VoiceStatus />
        <HomeCommand compact />
      </Row>
    </SafeAreaView>
  );
}

/** Mounted while hands-free mode is on. Owns the recognizer, the wake lock and the orientation lock. */
export function VoiceController(): ReactNode {
  const [{ language }] = usePreferences();
  const hasHeadsetLayout = useHandsFreeScreen(useCurrentScreen()) !== undefined;
  const isRemoteSpeaking = useSpeakerIds().length > 0;
  useScreenAwake();
  useLandscapeLock(hasHeadsetLayout);

  useEffect(() => {
    voiceSession.startListening(language);
    return () => {
      voiceSession.stopListening();
      voiceSession.narrator.stop();
    };
  }, [language]);

  useEffect(() => {
    if (!isRemoteSpeaking) return;
    voiceSession.setRemoteSpeaking(true);
    return () => voiceSession.setRemoteSpeaking(false);
  }, [isRemoteSpeaking]);

  return (
    <HeadsetTheme>
      {!hasHeadsetLayout && <VoiceBar />}
      <CallPrompts />
    </HeadsetTheme>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { gap: spacing.sm, padding: spacing.md, backgroundColor: colors.stage.background },
  row: { justifyContent: 'space-between' },
}));
