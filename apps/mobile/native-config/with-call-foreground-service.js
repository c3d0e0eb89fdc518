const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const SERVICE_NAME = 'com.oney.WebRTCModule.foregroundService.WebRTCForegroundService';

/** Config plugin that declares the WebRTC library's foreground service, which the library's manifest omits. */
module.exports = function withCallForegroundService(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    const otherServices = (application.service ?? []).filter(({ $ }) => $['android:name'] !== SERVICE_NAME);
    const attributes = {
      'android:name': SERVICE_NAME,
      'android:exported': 'false',
      'android:foregroundServiceType': 'camera|microphone|mediaProjection',
    };
    application.service = [...otherServices, { $: attributes }];
    return manifestConfig;
  });
};
