import type { PropsWithChildren, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ToastHost } from '../components/common/ToastHost';
import { i18n } from '../services/i18n';
import type { AppStore } from '../store/store';
import { AppearanceProvider } from './AppearanceProvider';

/** The providers that do not depend on a session. */
export function BaseProviders({ store, children }: PropsWithChildren<{ store: AppStore }>): ReactNode {
  return (
    <StoreProvider store={store}>
      <I18nextProvider i18n={i18n}>
        <SafeAreaProvider>
          <AppearanceProvider>
            {children}
            <ToastHost />
          </AppearanceProvider>
        </SafeAreaProvider>
      </I18nextProvider>
    </StoreProvider>
  );
}
