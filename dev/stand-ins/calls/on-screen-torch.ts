import type { Torch } from '@nearhand/media/device-session';

const CAMERA_POLL_INTERVAL_MS = 200;

let removeIndicator: (() => void) | null = null;

function showIndicator(camera: MediaStreamTrack): () => void {
  const indicator = document.createElement('div');
  indicator.dataset.testid = 'stand-in-torch';
  indicator.style.cssText =
    'position:fixed;inset:0;z-index:9999;pointer-events:none;box-shadow:inset 0 0 36px 8px lightyellow';
  document.body.append(indicator);
  // A real torch goes off with its camera, and `track.stop()` fires no event.
  const timer = setInterval(
    () => camera.readyState === 'ended' && removeIndicator?.(),
    CAMERA_POLL_INTERVAL_MS,
  );
  return () => {
    clearInterval(timer);
    indicator.remove();
  };
}

/** A torch for desktop cameras, which have none: the edge of the window glows while it is on. */
export const onScreenTorch: Torch = {
  isSupported: () => true,
  async setEnabled(camera, enabled) {
    removeIndicator?.();
    removeIndicator = enabled ? showIndicator(camera) : null;
  },
};
