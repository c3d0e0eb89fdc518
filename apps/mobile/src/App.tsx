import type { ComponentType, ReactNode } from 'react';
import { setAppDependencies, type AppDependencies } from './config/dependencies';
import { SessionGate } from './navigation/SessionGate';
import { BaseProviders } from './providers/BaseProviders';
import { NotConfiguredScreen } from './screens/accounts/NotConfiguredScreen';
import { initializeStore } from './store/initialize-store';
import { createStore } from './store/store';

export function createApp(dependencies: AppDependencies): ComponentType {
  setAppDependencies(dependencies);
  const store = createStore();
  void store.dispatch(initializeStore());

  return function App(): ReactNode {
    return (
      <BaseProviders store={store}>
        <SessionGate />
      </BaseProviders>
    );
  };
}

/** Creates an app that only reports the missing build `setting`. */
export function createNotConfiguredApp(setting: string): ComponentType {
  const store = createStore();
  return function NotSetUpApp(): ReactNode {
    return (
      <BaseProviders store={store}>
        <NotConfiguredScreen setting={setting} />
      </BaseProviders>
    );
  };
}
