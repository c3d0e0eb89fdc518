import type { DevicePermissions, PersistentPermission } from './permission.types';

/** Resolves with false in browsers whose Permissions API does not know `kind`. */
function isGranted(kind: PersistentPermission): Promise<boolean> {
  return navigator.permissions.query({ name: kind === 'location' ? 'geolocation' : kind }).then(
    ({ state }) => state === 'granted',
    () => false,
  );
}

function promptForLocation(): Promise<boolean> {
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      () => resolve(true),
      (error) => resolve(error.code !== error.PERMISSION_DENIED),
      { timeout: 1, maximumAge: Infinity },
    ),
  );
}

/** A browser prompts only on actual use. A missing or busy device is not a denial. */
async function promptForDevice(constraints: MediaStreamConstraints): Promise<boolean> {
  try {
    const stream = await navigator.mediaDevices.getUserMedia(constraints);
    stream.getTracks().forEach((track) => track.stop());
    return true;
  } catch (error) {
    return !(error instanceof DOMException && error.name === 'NotAllowedError');
  }
}

const PROMPTS: Record<PersistentPermission, () => Promise<boolean>> = {
  camera: () => promptForDevice({ video: true }),
  microphone: () => promptForDevice({ audio: true }),
  location: promptForLocation,
  notifications: async () =>
    'Notification' in window && (await Notification.requestPermission()) === 'granted',
};

export const devicePermissions: DevicePermissions = {
  isGranted,
  request: async (kind) => (await isGranted(kind)) || PROMPTS[kind](),
  openSettings: null,
  requiredForCapture: { photo: [], video: [] },
};
