import type { LinkingOptions } from '@react-navigation/native';
import { getLinkingURL } from 'expo-linking';
import { ROUTES, STACK_SCREEN_NAMES } from './all-routes';
import type { StackParams } from './params.types';
import { TABS } from './tabs';

export const linking: LinkingOptions<StackParams> = {
  // The OS delivers https links only for the host in the native config.
  prefixes: ['nearhand://', 'https://*'],
  // `getLinkingURL` returns the latest URL, so a link opened before sign-in is handled after it.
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
