import { useForegroundService } from '@fishjam-cloud/react-native-webrtc';
import type { DeviceStatus } from '@nearhand/shared/calls';
import { useTranslation } from 'react-i18next';

/** Runs Android's foreground service, without which a backgrounded app loses its camera, microphone and screen capture. */
export function useBackgroundCall({ cameraCount, microphone }: DeviceStatus): void {
  const { t } = useTranslation();
  useForegroundService({
    // Both become true only after the permission is granted, which the service types require.
    enableCamera: cameraCount > 0,
    enableMicrophone: microphone,
    enableScreenSharing: true,
    channelId: 'ongoing-call',
    channelName: t('calls.background.title'),
    notificationTitle: t('calls.background.title'),
    notificationContent: t('calls.background.message'),
    importance: 'low',
    onlyAlertOnce: true,
  });
}
