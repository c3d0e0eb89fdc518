import type { ReactNode } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import { useTheme } from '../../theme';

/** Fills its parent and lays its children out in the language's direction. The app and each modal start with one. */
export function DirectionalView({ style, ...view }: ViewProps): ReactNode {
  const { direction } = useTheme();
  if (Platform.OS === 'web') return <View {...view} {...{ dir: direction }} style={[{ flex: 1 }, style]} />;
  return <View {...view} style={[{ flex: 1, direction }, style]} />;
}
