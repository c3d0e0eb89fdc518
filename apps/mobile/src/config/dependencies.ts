import type { CallDependencies } from '../services/calls/dependencies';
import type { FirebaseServices } from '../services/firebase';
import type { MediaStoreDependencies } from '../services/offline/dependencies';
import type { PushDependencies } from '../services/reach/dependencies';
import type { SsoProvider } from './sso-providers';

/** Everything outside the app's own logic. An entry point builds it and hands it to `createApp`. */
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
  if (!installed) throw new Error('The entry point has not handed the app its dependencies.');
  return installed;
}
