import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useVoiceState } from '../../hooks/hands-free/useVoiceState';
import { usePreferences } from '../../hooks/usePreferences';
import { voiceSession } from '../../services/hands-free/voice-session';
import { devicePermissions } from '../../services/offline/permissions';
import { CommandButton } from './CommandButton';
import { HeadsetBanner } from './HeadsetBanner';

/** Explains why voice commands are unavailable. Renders nothing while they work. */
export function VoiceFailureBanner(): ReactNode {
  const { t } = useTranslation();
  const [{ language }] = usePreferences();
  const { status } = useVoiceState();
  if (status === 'starting' || status === 'listening') return null;
  const { openSettings } = devicePermissions;
  return (
    <HeadsetBanner testID="voice-failure" icon="microphone-off" text={t(`handsFree.failures.${status}`)}>
      {status === 'denied' && openSettings && (
        <CommandButton compact label={t('handsFree.commands.openSettings')} onPress={openSettings} />
      )}
      {status !== 'unsupported' && (
        <CommandButton
          compact
          label={t('handsFree.commands.restartVoice')}
          onPress={() => voiceSession.startListening(language)}
        />
      )}
    </HeadsetBanner>
  );
}
