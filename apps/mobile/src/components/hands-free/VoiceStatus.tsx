import type { VoiceInput } from '@nearhand/shared/hands-free';
import type { Translate } from '@nearhand/shared/i18n';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useVoiceState } from '../../hooks/hands-free/useVoiceState';
import type { VoiceState } from '../../services/hands-free/voice-session';
import { useTheme } from '../../theme';
import type { TextTone } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Row } from '../common/Row';
import { HeadsetText } from './HeadsetText';

function formatInput(input: VoiceInput): string {
  if (input.kind === 'number') return String(input.value);
  return input.kind === 'command' ? input.phrase.toLowerCase() : input.text;
}

function describeState(
  t: Translate,
  { status, isNarrating, isRemoteSpeaking, recentInput }: VoiceState,
): { icon: IconName; tone: TextTone; text: string } {
  if (status === 'starting')
    return { icon: 'timer-sand', tone: 'default', text: t('handsFree.status.starting') };
  if (status !== 'listening')
    return { icon: 'microphone-off', tone: 'warning', text: t('handsFree.status.off') };
  if (isRemoteSpeaking)
    return { icon: 'account-voice', tone: 'default', text: t('handsFree.status.remoteSpeaking') };
  const icon = isNarrating ? 'volume-high' : 'microphone';
  if (recentInput) {
    return { icon, tone: 'success', text: t('handsFree.status.heard', { text: formatInput(recentInput) }) };
  }
  return {
    icon,
    tone: 'default',
    text: t(isNarrating ? 'handsFree.status.reading' : 'handsFree.status.listening'),
  };
}

export function VoiceStatus(): ReactNode {
  const { t } = useTranslation();
  const { textScale } = useTheme();
  const { icon, tone, text } = describeState(t, useVoiceState());
  return (
    <Row style={styles.shrink}>
      <Icon name={icon} tone={tone} size={28 * textScale} />
      <HeadsetText
        testID="voice-status"
        variant="label"
        bold={false}
        tone={tone}
        numberOfLines={1}
        style={styles.shrink}
      >
        {text}
      </HeadsetText>
    </Row>
  );
}

const styles = StyleSheet.create({ shrink: { flexShrink: 1 } });
