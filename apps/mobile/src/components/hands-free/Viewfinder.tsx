import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../hooks/offline/usePermission';
import { devicePermissions } from '../../services/offline/permissions';
import type { ScannerViewProps } from '../assets/scanner.types';
import { ScannerView } from '../assets/ScannerView';
import { CommandButton } from './CommandButton';
import { HeadsetMessage } from './HeadsetMessage';
import { MediaFrame } from './MediaFrame';

/** The live camera image, or the reason why it is unavailable. `children` are drawn over the image. */
export function Viewfinder({
  children,
  ...scanner
}: PropsWithChildren<Omit<ScannerViewProps, 'onError'>>): ReactNode {
  const { t } = useTranslation();
  const { status, requestPermission } = usePermission('camera');
  const [hasFailed, setHasFailed] = useState(false);
  useEffect(() => {
    void requestPermission();
  }, [requestPermission]);

  if (status === 'denied') {
    const { openSettings } = devicePermissions;
    return (
      <HeadsetMessage
        icon="camera-off-outline"
        tone="warning"
        title={t('offline.permissions.camera')}
        message={t('handsFree.camera.denied')}
      >
        {openSettings && (
          <CommandButton compact label={t('handsFree.commands.openSettings')} onPress={openSettings} />
        )}
      </HeadsetMessage>
    );
  }
  if (hasFailed) {
    return (
      <HeadsetMessage icon="camera-off-outline" tone="warning" title={t('handsFree.camera.failed')}>
        <CommandButton compact label={t('handsFree.commands.tryAgain')} onPress={() => setHasFailed(false)} />
      </HeadsetMessage>
    );
  }
  return (
    <MediaFrame>
      {status === 'granted' && <ScannerView {...scanner} onError={() => setHasFailed(true)} />}
      {children}
    </MediaFrame>
  );
}
