import type { CallDependencies } from '../services/calls/dependencies';
import type { FirebaseServices } from '../services/firebase';
import type { MediaStoreDependencies } from '../services/offline/dependencies';
import type { PushDependencies } from '../services/reach/dependencies';
import type { SsoProvider } from './sso-providers';

/** The external services of the app. An entry point passes them to `createApp`. */
export type AppDependencies = {
  firebase: FirebaseServices;
  ssoProviders: SsoProvider[];
} & MediaStoreDependencies &
  CallDependencies &
  PushDependencies;

let installed: AppDependencies | null = null;

export function setAppDependencies(dependencies: AppDependencies): void {
  installed = dependencies;
}

export function getAppDependencies(): AppDependencies {
  if (!installed) throw new Error('getAppDependencies was called before setAppDependencies.');
  return installed;
}
