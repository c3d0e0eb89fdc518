import type { ReactNode } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import { useTheme } from '../../theme';

/** Applies the language's layout direction. Wraps the app root and the content of each modal. */
export function DirectionalView({ style, ...view }: ViewProps): ReactNode {
  const { direction } = useTheme();
  if (Platform.OS === 'web') return <View {...view} {...{ dir: direction }} style={[{ flex: 1 }, style]} />;
  return <View {...view} style={[{ flex: 1, direction }, style]} />;
}
