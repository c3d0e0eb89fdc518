import { MAX_RECORDING_DURATION_MS, subscribeToTopic } from '@nearhand/shared/calls';
import { AppError } from '@nearhand/shared/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { buildCaptureContext } from '../../services/calls/capture-context';
import { i18n } from '../../services/i18n';
import { showError, showToast } from '../../services/toast';
import { useBeforeSignOut } from '../accounts/useSignOut';
import { useCapture } from '../offline/useCapture';
import { useAction } from '../useAction';
import type { CallControls, CallMedia, RemoteStill } from './useCallMedia';
import { useSaveRecording } from './useSaveRecording';

const CAPTURE_TOPIC = 'capture';

export type CaptureSource = Pick<CallMedia, 'call' | 'session' | 'state' | 'mainFeedId'>;
type CallCaptures = Pick<CallControls, 'takePhoto' | 'setRecording'> &
  Pick<CallMedia, 'remoteStill' | 'dismissRemoteStill'>;

/** Takes the call's photos and recordings, and announces each to the other participants. */
export function useCallCaptures(source: CaptureSource | null): CallCaptures {
  const { addCapture } = useCapture();
  const saveRecording = useSaveRecording();
  const [remoteStill, setRemoteStill] = useState<RemoteStill | null>(null);
  const session = source?.session;
  /** Does not reopen a still that the user has dismissed. */
  const updateRemoteStill = (still: RemoteStill): void => setRemoteStill((current) => current && still);

  const photoAction = useAction(async () => {
    if (!source) return;
    const isRemote = source.mainFeedId !== source.state.self.userId;
    if (isRemote) setRemoteStill({ status: 'requested' });
    try {
      const image = await source.session.takeStill(source.mainFeedId).catch((cause: unknown) => {
        throw new AppError('unavailable', 'calls.capture.photoFailed', {}, { cause });
      });
      if (isRemote) updateRemoteStill({ status: 'saving', image });
      await Promise.all([
        source.session.send(CAPTURE_TOPIC, 'photo'),
        addCapture(image, buildCaptureContext(source.call.call)),
      ]);
      if (isRemote) updateRemoteStill({ status: 'saved', image });
      else showToast('success', i18n.t('calls.capture.photoSaved'));
    } catch (error) {
      setRemoteStill(null);
      throw error;
    }
  });

  async function setRecording(enabled: boolean): Promise<void> {
    if (!source) return;
    if (!enabled) return saveRecording(source.session, source.call.call);
    await source.session.startRecording();
    await source.session.send(CAPTURE_TOPIC, 'recording');
  }

  useBeforeSignOut(() => setRecording(false));

  const handleCaptureNotice = useEffectEvent((type: unknown, senderId: string) => {
    if (type !== 'photo' && type !== 'recording') return;
    showToast(
      'info',
      i18n.t(`calls.capture.notice.${type}`, { name: source?.call.call.names[senderId] ?? '' }),
    );
  });
  useEffect(() => {
    if (!session) return;
    const unsubscribeFromNotices = subscribeToTopic(session, CAPTURE_TOPIC, (type, senderId) =>
      handleCaptureNotice(type, senderId),
    );
    const unsubscribeFromPreviews = session.on('preview', (image) =>
      updateRemoteStill({ status: 'preview', image }),
    );
    return () => {
      unsubscribeFromNotices();
      unsubscribeFromPreviews();
      setRemoteStill(null);
    };
  }, [session]);

  const isRecording = source?.state.self.recording;
  const handleRecordingLimit = useEffectEvent(() => void setRecording(false).catch(showError));
  useEffect(() => {
    if (!isRecording) return;
    const timer = setTimeout(() => handleRecordingLimit(), MAX_RECORDING_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isRecording]);

  return {
    takePhoto: photoAction.run,
    setRecording: (enabled) => setRecording(enabled).catch(showError),
    remoteStill,
    dismissRemoteStill: () => setRemoteStill(null),
  };
}
