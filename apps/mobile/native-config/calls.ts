import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';
import type { NativeRequirements } from './native-requirements.types';

const FOREGROUND_SERVICE_NAME = 'com.oney.WebRTCModule.foregroundService.WebRTCForegroundService';

/** Declares the WebRTC library's foreground service, which its own manifest omits. */
const withCallForegroundService: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    const otherServices = application.service?.filter(({ $ }) => $['android:name'] !== FOREGROUND_SERVICE_NAME);
    application.service = [
      ...(otherServices ?? []),
      {
        $: {
          'android:name': FOREGROUND_SERVICE_NAME,
          'android:exported': 'false',
          'android:foregroundServiceType': 'camera|microphone|mediaProjection',
        },
      },
    ];
    return manifestConfig;
  });

export const callsRequirements: NativeRequirements = {
  inlinePlugins: [withCallForegroundService],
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
