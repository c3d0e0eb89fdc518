import { join } from 'node:path';
import type { NativeRequirements } from './native-requirements.types';

export const callsRequirements: NativeRequirements = {
  plugins: [join(__dirname, 'with-call-foreground-service.js')],
  androidPermissions: [
    'android.permission.CAMERA',
    'android.permission.RECORD_AUDIO',
    'android.permission.MODIFY_AUDIO_SETTINGS',
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.FOREGROUND_SERVICE_CAMERA',
    'android.permission.FOREGROUND_SERVICE_MICROPHONE',
    'android.permission.FOREGROUND_SERVICE_MEDIA_PROJECTION',
  ],
  iosBackgroundModes: ['audio'],
};
