import type { NativeRequirements } from './native-requirements.types';
import { PERMISSION_TEXTS } from './permission-texts';

export const offlineRequirements: NativeRequirements = {
  plugins: [
    [
      'expo-image-picker',
      {
        cameraPermission: PERMISSION_TEXTS.camera,
        microphonePermission: PERMISSION_TEXTS.microphone,
        photosPermission: PERMISSION_TEXTS.photos,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.location,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
  ],
};
