import type { ExpoConfig } from 'expo/config';

/** The config plugins, permissions and background modes that one feature requires. */
export interface NativeRequirements {
  plugins?: ExpoConfig['plugins'];
  androidPermissions?: string[];
  iosBackgroundModes?: string[];
}
