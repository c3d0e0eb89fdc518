import type { ExpoConfig } from 'expo/config';

/** What one area of the app needs from the phone. */
export interface NativeRequirements {
  plugins?: ExpoConfig['plugins'];
  androidPermissions?: string[];
  iosBackgroundModes?: string[];
}
