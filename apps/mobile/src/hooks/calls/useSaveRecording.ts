import type { MediaSession } from '@nearhand/shared/calls';
import { AppError } from '@nearhand/shared/core';
import type { Call } from '@nearhand/shared/reach';
import { buildCaptureContext } from '../../services/calls/capture-context';
import { i18n } from '../../services/i18n';
import { deleteTemporaryFile } from '../../services/offline/local-files';
import { showToast } from '../../services/toast';
import { useCapture } from '../offline/useCapture';

const pendingSaves = new WeakMap<MediaSession, Promise<void>>();

/**
 * Returns a function that stops `session`'s recording, if there is one, and queues it as a capture of `call`.
 * Concurrent calls share one save, so that closing the session can wait for a save that is in progress.
 */
export function useSaveRecording(): (session: MediaSession, call: Call) => Promise<void> {
  const { addCapture } = useCapture();

  async function saveRecording(session: MediaSession, call: Call): Promise<void> {
    if (!session.getState().self.recording) return;
    const recording = await session.stopRecording();
    if (!recording) throw new AppError('aborted', 'calls.capture.emptyRecording');
    await addCapture(recording, buildCaptureContext(call));
    deleteTemporaryFile(recording);
    showToast('success', i18n.t('calls.capture.recordingSaved'));
  }

  return (session, call) => {
    const save =
      pendingSaves.get(session) ?? saveRecording(session, call).finally(() => pendingSaves.delete(session));
    pendingSaves.set(session, save);
    return save;
  };
}
