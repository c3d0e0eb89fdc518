import { translateMessage } from '@nearhand/shared/i18n';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WideHeader } from '../components/shell/WideHeader';
import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { CallProvider } from '../providers/calls/CallProvider';
import { HandsFreeProvider } from '../providers/hands-free/HandsFreeProvider';
import { SyncProvider } from '../providers/offline/SyncProvider';
import { ReachProvider } from '../providers/reach/ReachProvider';
import { useTheme } from '../theme';
import { createNavigationTheme } from '../theme/library-themes';
import { ROUTES, STACK_SCREEN_NAMES } from './all-routes';
import { HomeTabs } from './HomeTabs';
import { linking } from './linking';
import { navigationRef } from './navigation-ref';
import type { StackParams } from './params.types';
import { RoutedScreen } from './RoutedScreen';
import { preloadScreens } from './screen-cache';
import { useCurrentScreen } from './useCurrentScreen';
import { useHandsFreeScreen } from './useHandsFreeScreen';

const Stack = createNativeStackNavigator<StackParams>();

const PRELOAD_DELAY_MS = 3000;

/** Loads the other screens once Home has settled, so that the first navigation or call does not wait for them. */
function useScreenPreload(): void {
  useEffect(() => {
    const timer = setTimeout(preloadScreens, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
}

function Header(): ReactNode {
  const screen = useCurrentScreen();
  const handsFreeScreen = useHandsFreeScreen(screen);
  return useIsWideLayout() && !handsFreeScreen ? <WideHeader tab={screen && ROUTES[screen].tab} /> : null;
}

export function SignedInApp(): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  useScreenPreload();
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      direction={theme.direction}
      theme={useMemo(() => createNavigationTheme(theme), [theme])}
      documentTitle={{
        formatter: (options) => [options?.title, t('common.appName')].filter(Boolean).join(' · '),
      }}
    >
      <SyncProvider>
        <ReachProvider>
          <CallProvider>
            <HandsFreeProvider>
              <Header />
              <View role="main" testID="signed-in" style={styles.screens}>
                <Stack.Navigator screenOptions={{ headerShown: false }}>
                  <Stack.Screen name="Home" component={HomeTabs} />
                  {STACK_SCREEN_NAMES.map((name) => (
                    <Stack.Screen
                      key={name}
                      name={name}
                      component={RoutedScreen}
                      options={{
                        title: translateMessage(t, ROUTES[name].title),
                        animation: theme.reducedMotion || ROUTES[name].isInstant ? 'none' : 'default',
                      }}
                    />
                  ))}
                </Stack.Navigator>
              </View>
            </HandsFreeProvider>
          </CallProvider>
        </ReachProvider>
      </SyncProvider>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
