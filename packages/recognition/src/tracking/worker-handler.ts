import type { TrackerCommand, TrackerReport } from '@nearhand/shared/marks';
import { decodeFrame, encodeFrame, toGrayImage } from './frame-codec';
import { MarkTracker } from './mark-tracker';

export type TrackerWorkerInput = TrackerCommand | { type: 'frame'; bitmap: ImageBitmap };
type TrackerWorkerOutput = TrackerReport | { type: 'request-frame' };

/**
 * Returns the message handler of the tracking worker. It requests one frame at a time, so a slow device drops
 * frames instead of queueing them, and requests none while there is nothing to track.
 */
export function createTrackerMessageHandler(
  postMessage: (message: TrackerWorkerOutput) => void,
): (message: TrackerWorkerInput) => void {
  const tracker = new MarkTracker();
  const pendingCaptures: { frameId: string; encode: boolean }[] = [];
  let isFrameRequested = false;

  async function processFrame(bitmap: ImageBitmap): Promise<void> {
    isFrameRequested = false;
    const captures = pendingCaptures.splice(0);
    const referenceIds = captures.map(({ frameId }) => frameId);
    const poses = tracker.trackFrame(toGrayImage(bitmap), referenceIds);
    postMessage({ type: 'poses', poses, untrackableIds: tracker.untrackableIds });
    for (const { frameId, encode } of captures) {
      if (encode) postMessage({ type: 'frame-captured', frameId, frame: await encodeFrame(bitmap) });
    }
    bitmap.close();
  }

  async function processMessage(message: TrackerWorkerInput): Promise<void> {
    switch (message.type) {
      case 'frame':
        return processFrame(message.bitmap);
      case 'capture-frame':
        pendingCaptures.push(message);
        return;
      case 'set-targets':
        return tracker.setTargets(message.targets);
      case 'report-rotation':
        return tracker.reportRotation(message.degreesPerSecond);
      case 'add-reference': {
        // An undecodable frame from another device leaves its own marks hidden and must not stop the others.
        const image = await decodeFrame(message.frame).catch(() => null);
        if (image) tracker.addReference(message.frameId, image);
      }
    }
  }

  function requestFrame(): void {
    if (isFrameRequested || (tracker.isIdle && pendingCaptures.length === 0)) return;
    isFrameRequested = true;
    postMessage({ type: 'request-frame' });
  }

  let queue = Promise.resolve();
  return (message) => {
    queue = queue
      .then(() => processMessage(message))
      .then(requestFrame, () => postMessage({ type: 'error' }));
  };
}
