import type { DeviceKind, Size } from '@nearhand/shared/calls';

export interface Torch {
  isSupported(camera: MediaStreamTrack): boolean;
  setEnabled(camera: MediaStreamTrack, enabled: boolean): Promise<void>;
}

export interface ScreenCapture {
  /** Resolves to null if the user cancels the prompt. `onEnded` fires when the system stops the capture. */
  start(onEnded: () => void): Promise<MediaStreamTrack | null>;
  stop(track: MediaStreamTrack): void;
}

/** The capture features that differ between a browser and a phone's web view. */
export interface CaptureHardware {
  cameraSize: Size;
  torch: Torch;
  screen: ScreenCapture | null;
  /** Obtains the operating system's permission. Absent where `getUserMedia` prompts by itself. */
  requestPermission?(kind: DeviceKind): Promise<boolean>;
}

/** From W3C MediaStream Image Capture, which TypeScript's DOM types lack. */
interface CameraCapabilities extends MediaTrackCapabilities {
  torch?: boolean | boolean[];
  zoom?: { min: number; max: number };
}

export function getCameraCapabilities(camera: MediaStreamTrack): CameraCapabilities {
  return camera.getCapabilities();
}

/** Chromium has a separate zoom permission, and rejects the whole camera request if it asks for a denied one. */
export async function canRequestZoom(): Promise<boolean> {
  const descriptor = { name: 'camera', panTiltZoom: true } as const;
  const permission = await navigator.permissions?.query(descriptor).catch(() => undefined);
  return permission?.state !== 'denied';
}

/** Merges `change` into the current constraints, because `applyConstraints` replaces the whole set. */
export function applyCameraSettings(
  camera: MediaStreamTrack,
  change: { torch?: boolean; zoom?: number },
): Promise<void> {
  return camera.applyConstraints({ advanced: [{ ...camera.getConstraints().advanced?.[0], ...change }] });
}

const cameraTorch: Torch = {
  isSupported: (camera) => [getCameraCapabilities(camera).torch].flat().includes(true),
  setEnabled: (camera, torch) => applyCameraSettings(camera, { torch }),
};

const browserScreenCapture: ScreenCapture = {
  async start(onEnded) {
    try {
      const stream = await navigator.mediaDevices.getDisplayMedia({ video: { frameRate: 10 } });
      const [track = null] = stream.getVideoTracks();
      track?.addEventListener('ended', onEnded);
      return track;
    } catch (error) {
      // A cancelled picker and an operating-system denial differ only in `error.message`.
      const isCancelled =
        error instanceof DOMException && error.name === 'NotAllowedError' && !/system/i.test(error.message);
      if (isCancelled) return null;
      throw error;
    }
  },
  stop: (track) => track.stop(),
};

export function createBrowserHardware(): CaptureHardware {
  // Mobile browsers lack `getDisplayMedia`, and an insecure context lacks `mediaDevices`.
  const canCaptureScreen = typeof navigator.mediaDevices?.getDisplayMedia === 'function';
  return {
    cameraSize: { width: 1280, height: 720 },
    torch: cameraTorch,
    screen: canCaptureScreen ? browserScreenCapture : null,
  };
}
