import type { NativeRequirements } from './native-requirements.types';
import { PERMISSION_TEXTS } from './permission-texts';

export const assetsRequirements: NativeRequirements = {
  plugins: [
    [
      'expo-camera',
      { cameraPermission: PERMISSION_TEXTS.camera, microphonePermission: PERMISSION_TEXTS.microphone },
    ],
  ],
};
