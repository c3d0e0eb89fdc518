// The development entry point: injects the emulators and stand-ins.
import { createApp } from '@nearhand/mobile/src/App';
import { registerRootComponent } from 'expo';
import { createCallDependencies } from './calls';
import { initializeEmulatedFirebase } from './emulated-firebase';
import { createMediaStoreDependencies } from './media-store';
import { createPushDependencies } from './push';

registerRootComponent(
  createApp({
    firebase: initializeEmulatedFirebase(),
    ssoProviders: [{ id: 'oidc.demo', label: 'Demo SSO' }],
    ...createMediaStoreDependencies(),
    ...createCallDependencies(),
    ...createPushDependencies(),
  }),
);
