import { join } from 'node:path';
import { PALETTES } from '../src/theme/colors';
import type { NativeRequirements } from './native-requirements.types';

// Absolute, because the dev project and the production project have different roots.
const ASSETS_DIRECTORY = join(__dirname, '../assets');

export const reachRequirements: NativeRequirements = {
  plugins: [
    [
      'expo-notifications',
      {
        icon: join(ASSETS_DIRECTORY, 'notification-icon.png'),
        color: PALETTES.light.primary.fill,
        sounds: [join(ASSETS_DIRECTORY, 'sounds/ringtone.wav')],
      },
    ],
  ],
  androidPermissions: ['android.permission.VIBRATE'],
};
