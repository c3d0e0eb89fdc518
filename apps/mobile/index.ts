// The production entry point: reads the build settings and injects the real dependencies.
import { registerRootComponent } from 'expo';
import { createCallDependencies } from './entry/calls';
import { createMediaStoreDependencies } from './entry/media-store';
import { createPushDependencies } from './entry/push';
import { readSettings } from './entry/settings';
import { createApp, createNotConfiguredApp } from './src/App';
import { initializeFirebase } from './src/services/firebase';

const settings = readSettings();

registerRootComponent(
  'missing' in settings
    ? createNotConfiguredApp(settings.missing)
    : createApp({
        firebase: initializeFirebase(settings.firebase),
        ssoProviders: settings.ssoProviders,
        ...createMediaStoreDependencies(),
        ...createCallDependencies(),
        ...createPushDependencies(),
      }),
);
