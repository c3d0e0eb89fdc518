import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePushStatus } from '../../hooks/reach/usePushStatus';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

/** Offers to enable notifications. With `showUnavailable`, it also explains why they cannot be enabled. */
export function PushPrompt({ showUnavailable }: { showUnavailable?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { status, enablePush } = usePushStatus();
  if (status === 'undetermined') {
    return (
      <Notice
        testID="push-prompt"
        icon="bell-ring-outline"
        text={t('reach.push.prompt')}
        action={
          <Button
            testID="enable-push"
            variant="text"
            label={t('reach.push.enable')}
            busy={enablePush.busy}
            onPress={enablePush.run}
          />
        }
      />
    );
  }
  if (!showUnavailable || status === undefined || status === 'granted') return null;
  const text =
    status === 'not-configured'
      ? t('common.errors.notSetUp', { setting: 'EXPO_PUBLIC_VAPID_PUBLIC_KEY' })
      : t(`reach.push.${status}`);
  return <Notice tone="neutral" icon="bell-off-outline" title={t('reach.push.off')} text={text} />;
}
