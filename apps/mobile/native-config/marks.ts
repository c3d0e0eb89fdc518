import type { NativeRequirements } from './native-requirements.types';
import { PERMISSION_TEXTS } from './permission-texts';

export const marksRequirements: NativeRequirements = {
  plugins: [['expo-sensors', { motionPermission: PERMISSION_TEXTS.motion }]],
};
