import type { LinkingOptions } from '@react-navigation/native';
import { getLinkingURL } from 'expo-linking';
import { ROUTES, STACK_SCREEN_NAMES } from './all-routes';
import type { StackParams } from './params.types';
import { TABS } from './tabs';

export const linking: LinkingOptions<StackParams> = {
  // The phone hands over https links only for the host that the app's native config claims.
  prefixes: ['nearhand://', 'https://*'],
  // The newest link and not the one at launch, so that one opened at the sign-in screen survives signing in.
  getInitialURL: getLinkingURL,
  config: {
    initialRouteName: 'Home',
    screens: {
      Home: { screens: Object.fromEntries(TABS.map(({ name, path }) => [name, path])) },
      ...Object.fromEntries(
        STACK_SCREEN_NAMES.map((name) => [
          name,
          { path: ROUTES[name].path, parse: ROUTES[name].parse ?? {} },
        ]),
      ),
    },
  },
};
