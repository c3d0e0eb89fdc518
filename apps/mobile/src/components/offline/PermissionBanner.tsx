import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../hooks/offline/usePermission';
import type { PermissionKind } from '../../services/offline/permission.types';
import { devicePermissions } from '../../services/offline/permissions';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';
import type { IconName } from '../common/Icon';
import { Notice } from '../common/Notice';

const ICONS: Record<PermissionKind, IconName> = {
  camera: 'camera-off-outline',
  microphone: 'microphone-off',
  location: 'map-marker-off-outline',
  screen: 'monitor-off',
  notifications: 'bell-off-outline',
};

interface PermissionBannerProps {
  kind: PermissionKind;
  /** Overrides the status from `usePermission`, for a caller that tracks the denial itself. */
  denied?: boolean;
}

/** Renders nothing unless the permission is denied. */
export function PermissionBanner({ kind, denied }: PermissionBannerProps): ReactNode {
  const { t } = useTranslation();
  const { status, requestPermission } = usePermission(kind);
  const [isHelpVisible, setHelpVisible] = useState(false);
  if (!(denied ?? status === 'denied')) return null;

  const title = t(`offline.permissions.${kind}`);
  const openSettings = devicePermissions.openSettings ?? ((): void => setHelpVisible(true));
  return (
    <>
      <Notice
        testID="permission-banner"
        tone="warning"
        icon={ICONS[kind]}
        title={title}
        text={t('offline.permissions.detail')}
        action={
          <Button variant="tonal" label={t('offline.permissions.openSettings')} onPress={openSettings} />
        }
      />
      <ConfirmSheet
        visible={isHelpVisible}
        tone="primary"
        title={title}
        message={t('offline.permissions.browserHelp')}
        confirmLabel={t('common.retry')}
        onConfirm={requestPermission}
        onClose={() => setHelpVisible(false)}
      />
    </>
  );
}
