import { MAX_RECORDING_DURATION_MS, type DeviceKind, type MediaState } from '@nearhand/shared/calls';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useCallMedia } from '../../hooks/calls/useCallMedia';
import { useIsConnectionStalled } from '../../hooks/calls/useIsConnectionStalled';
import { useRemoteControl } from '../../hooks/calls/useRemoteControl';
import { usePermission } from '../../hooks/offline/usePermission';
import { makeStyles, spacing } from '../../theme';
import { IconButton } from '../common/IconButton';
import { Notice } from '../common/Notice';
import { PermissionBanner } from '../offline/PermissionBanner';
import { ActivityBanner } from './ActivityBanner';
import { ControlIndicators } from './ControlPrompts';

const DEVICE_KINDS: (keyof MediaState['deviceErrors'])[] = ['camera', 'microphone', 'screen'];

/** Reopens the device `kind` when its denied permission is granted during the call. */
function useReopenOnGrant(kind: DeviceKind): void {
  const { state, controls } = useCallMedia();
  const { status, reportPermission } = usePermission(kind);
  const isDenied = state.deviceErrors[kind] === 'denied';

  const reportDenial = useEffectEvent(() => reportPermission(false));
  useEffect(() => {
    if (isDenied) reportDenial();
  }, [isDenied]);

  const reopenIfDenied = useEffectEvent(() => {
    if (isDenied) void (kind === 'camera' ? controls.setCamera(true) : controls.setMicrophone(true));
  });
  useEffect(() => {
    if (status === 'granted') reopenIfDenied();
  }, [status]);
}

/** Connection and device errors, and this device's ongoing activities, between the stage and the control bar. */
export function CallBanners(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { state, controls } = useCallMedia();
  const { issuedGrants } = useRemoteControl();
  const isStalled = useIsConnectionStalled();
  const [dismissedKinds, setDismissedKinds] = useState<string[]>([]);
  useReopenOnGrant('camera');
  useReopenOnGrant('microphone');
  const { self, deviceErrors } = state;
  const isSharing = self.video === 'screen';
  const failedKinds = DEVICE_KINDS.filter(
    (kind) => deviceErrors[kind] !== null && !dismissedKinds.includes(kind),
  );
  const hasActivity = issuedGrants.length > 0 || isSharing || self.recording;
  if (!isStalled && failedKinds.length === 0 && !hasActivity) return null;

  return (
    <ScrollView style={styles.container} contentContainerStyle={styles.banners}>
      {isStalled && (
        <Notice
          testID="connection-stalled"
          tone="warning"
          icon="video-off-outline"
          title={t('calls.status.stalledTitle')}
          text={t('calls.status.stalledMessage')}
        />
      )}
      {failedKinds.map((kind) =>
        deviceErrors[kind] === 'denied' ? (
          <PermissionBanner key={kind} kind={kind} denied />
        ) : (
          <Notice
            key={kind}
            testID={`device-error-${kind}`}
            tone="warning"
            icon="alert"
            action={
              <IconButton
                icon="close"
                label={t('common.close')}
                onPress={() => setDismissedKinds([...dismissedKinds, kind])}
              />
            }
            text={t(`calls.deviceErrors.${kind}`)}
          />
        ),
      )}
      <ControlIndicators />
      {isSharing && (
        <ActivityBanner
          testID="sharing-banner"
          icon="monitor-share"
          tone="primary"
          text={t('calls.status.sharing')}
          onStop={() => controls.setScreenShare(false)}
        />
      )}
      {self.recording && (
        <ActivityBanner
          testID="recording-banner"
          icon="record-circle"
          tone="error"
          text={t('calls.status.ownRecording', { minutes: MAX_RECORDING_DURATION_MS / 60_000 })}
          onStop={() => controls.setRecording(false)}
        />
      )}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  container: { flexGrow: 0, maxHeight: '35%', backgroundColor: colors.stage.bar },
  banners: {
    width: '100%',
    maxWidth: 640,
    alignSelf: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingBottom: 0,
  },
}));
