import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useArrowKeyFocus } from '../../hooks/hands-free/useArrowKeyFocus';
import { useConnection } from '../../hooks/offline/useConnection';
import { makeStyles, spacing, useTheme } from '../../theme';
import { AppStatusBar } from '../common/AppStatusBar';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { HeadsetText } from './HeadsetText';
import { OngoingCallBanner } from './OngoingCallBanner';
import { VoiceStatus } from './VoiceStatus';

interface HeadsetScreenProps extends PropsWithChildren {
  title: string;
  /** The command buttons of the bottom row. */
  commands: ReactNode;
  testID?: string;
}

export function HeadsetScreen({ title, commands, testID, children }: HeadsetScreenProps): ReactNode {
  const { t } = useTranslation();
  const { textScale } = useTheme();
  const { online } = useConnection();
  const styles = useStyles();
  const containerRef = useRef<View>(null);
  useArrowKeyFocus(containerRef);

  return (
    <SafeAreaView style={styles.screen}>
      <AppStatusBar style="light" />
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <View ref={containerRef} testID={testID} style={styles.container}>
          <Row gap="md">
            <HeadsetText
              testID="headset-title"
              role="heading"
              variant="label"
              numberOfLines={1}
              style={styles.title}
            >
              {title}
            </HeadsetText>
            {!online && (
              <View role="img" aria-label={t('common.states.offlineTitle')}>
                <Icon name="cloud-off-outline" tone="warning" size={28 * textScale} />
              </View>
            )}
            <View style={styles.status}>
              <VoiceStatus />
            </View>
          </Row>
          <OngoingCallBanner />
          <View style={styles.content}>{children}</View>
          <View style={styles.commands}>{commands}</View>
        </View>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const useStyles = makeStyles(({ colors, textScale }) => ({
  screen: { flex: 1, backgroundColor: colors.stage.background },
  container: {
    flex: 1,
    gap: spacing.md * textScale,
    paddingHorizontal: spacing.xl * textScale,
    paddingVertical: spacing.lg * textScale,
  },
  title: { flex: 1 },
  status: { maxWidth: '45%' },
  content: { flex: 1, gap: spacing.md * textScale },
  commands: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm * textScale },
}));
