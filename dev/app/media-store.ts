import { createMediaStoreDependencies as createSignedUrlDependencies } from '@nearhand/mobile/entry/media-store';
import type { MediaStoreDependencies } from '@nearhand/mobile/src/services/offline/dependencies';
import { createDeviceStore } from './device-store';

/**
 * By default the app uses the production store, whose URLs the dev functions sign for the directory server.
 * EXPO_PUBLIC_DEVICE_STORE (working, slow, failing or unreachable) selects the on-device store instead.
 */
export function createMediaStoreDependencies(): MediaStoreDependencies {
  const faultMode = process.env.EXPO_PUBLIC_DEVICE_STORE;
  return faultMode ? { mediaStore: createDeviceStore(faultMode) } : createSignedUrlDependencies();
}
