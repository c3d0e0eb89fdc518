import { AppError } from '@nearhand/shared/core';
import type { CaptureContext } from '@nearhand/shared/offline';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOptionalCallMedia } from '../../hooks/calls/useCallMedia';
import { useCapture } from '../../hooks/offline/useCapture';
import { useAction } from '../../hooks/useAction';
import type { RawMedia } from '../../services/offline/camera';
import { makeStyles, radius } from '../../theme';
import type { ScannerHandle } from '../assets/scanner.types';
import { CommandButton } from './CommandButton';
import { HeadsetScreen } from './HeadsetScreen';
import { HeadsetText } from './HeadsetText';
import { MediaFrame } from './MediaFrame';
import { Viewfinder } from './Viewfinder';

/** Time to aim, and for the camera to set its focus and exposure. */
const COUNTDOWN_SEC = 3;

interface PhotoPanelProps {
  context: CaptureContext;
  onSaved: () => void;
  onClose: () => void;
}

/** Takes a photo after a countdown. The system camera is not used, because its shutter needs a touch. */
export function PhotoPanel({ context, onSaved, onClose }: PhotoPanelProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { addCapture } = useCapture();
  const camera = useRef<ScannerHandle>(null);
  // A call holds the camera, so its session takes the photo.
  const media = useOptionalCallMedia();
  const callWithCamera = media?.state.self.video === 'camera' ? media : null;
  const [remainingSec, setRemainingSec] = useState(callWithCamera ? COUNTDOWN_SEC : null);

  async function takePhoto(): Promise<RawMedia> {
    if (callWithCamera) return callWithCamera.session.takeStill(callWithCamera.state.self.userId);
    if (!camera.current) throw new AppError('unavailable', 'handsFree.camera.failed');
    return { uri: `data:image/jpeg;base64,${await camera.current.takePhoto()}`, mimeType: 'image/jpeg' };
  }

  const savePhoto = useAction(async () => {
    await addCapture(await takePhoto(), context);
    onSaved();
  });
  const handleCountdownEnd = useEffectEvent(() => void savePhoto.run().then(onClose));
  useEffect(() => {
    if (remainingSec === null) return;
    if (remainingSec === 0) return handleCountdownEnd();
    const timer = setTimeout(() => setRemainingSec(remainingSec - 1), 1000);
    return () => clearTimeout(timer);
  }, [remainingSec]);

  const countdown = remainingSec ? (
    <View style={styles.countdown}>
      <HeadsetText variant="title" center>
        {remainingSec}
      </HeadsetText>
    </View>
  ) : null;
  return (
    <HeadsetScreen
      testID="headset-photo"
      title={t('handsFree.camera.holdStill')}
      commands={
        <CommandButton label={t('handsFree.commands.cancel')} disabled={savePhoto.busy} onPress={onClose} />
      }
    >
      {callWithCamera ? (
        <MediaFrame>{countdown}</MediaFrame>
      ) : (
        <Viewfinder ref={camera} onReady={() => setRemainingSec(COUNTDOWN_SEC)}>
          {countdown}
        </Viewfinder>
      )}
    </HeadsetScreen>
  );
}

const useStyles = makeStyles(({ colors, textScale }) => ({
  countdown: {
    alignSelf: 'center',
    justifyContent: 'center',
    width: 88 * textScale,
    aspectRatio: 1,
    borderRadius: radius.round,
    backgroundColor: colors.stage.scrim,
  },
}));
