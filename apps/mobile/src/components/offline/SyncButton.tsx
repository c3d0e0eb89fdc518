import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '../../hooks/offline/useConnection';
import { useUnsentCount } from '../../hooks/offline/useUnsentCount';
import { navigationRef } from '../../navigation/navigation-ref';
import type { IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';

function getSyncIcon(online: boolean, unsentCount: number): IconName {
  if (!online) return 'cloud-off-outline';
  return unsentCount > 0 ? 'cloud-upload-outline' : 'cloud-check-outline';
}

export function SyncButton({ color }: { color?: string }): ReactNode {
  const { t } = useTranslation();
  const { online } = useConnection();
  const unsentCount = useUnsentCount();
  return (
    <IconButton
      testID="open-outbox"
      icon={getSyncIcon(online, unsentCount)}
      color={color}
      count={unsentCount}
      label={
        unsentCount > 0
          ? t('offline.outbox.buttonWaiting', { total: unsentCount })
          : t('offline.outbox.title')
      }
      onPress={() => navigationRef.navigate('Outbox')}
    />
  );
}
