import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { TabButtons } from '../components/shell/TabButtons';
import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { makeStyles } from '../theme';
import { RoutedScreen } from './RoutedScreen';
import { TABS, type TabParams } from './tabs';
import { useHandsFreeScreen } from './useHandsFreeScreen';

const Tabs = createBottomTabNavigator<TabParams>();

function PhoneTabBar({ state, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const current = TABS[state.index]?.name;
  const handsFreeScreen = useHandsFreeScreen(current);
  if (useIsWideLayout() || handsFreeScreen) return null;
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <TabButtons current={current} />
    </View>
  );
}

export function HomeTabs(): ReactNode {
  const { t } = useTranslation();
  return (
    <Tabs.Navigator
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      tabBar={(bar) => <PhoneTabBar {...bar} />}
      screenLayout={({ children }) => <HiddenWhenUnfocused>{children}</HiddenWhenUnfocused>}
    >
      {TABS.map(({ name, path }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={RoutedScreen}
          options={{ title: t(`common.tabs.${path}`) }}
        />
      ))}
    </Tabs.Navigator>
  );
}

/** On the web, inactive tabs stay in the DOM and would otherwise receive keyboard focus. */
function HiddenWhenUnfocused({ children }: PropsWithChildren): ReactNode {
  const hidden = !useIsFocused() && Platform.OS === 'web';
  return <View style={{ flex: 1, display: hidden ? 'none' : 'flex' }}>{children}</View>;
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.surface },
}));
