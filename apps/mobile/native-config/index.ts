import type { ExpoConfig } from 'expo/config';
import { PALETTES } from '../src/theme/colors';
import { assetsRequirements } from './assets';
import { callsRequirements } from './calls';
import { handsFreeRequirements } from './hands-free';
import { marksRequirements } from './marks';
import { offlineRequirements } from './offline';
import { reachRequirements } from './reach';

const REQUIREMENTS = [
  assetsRequirements,
  callsRequirements,
  handsFreeRequirements,
  marksRequirements,
  offlineRequirements,
  reachRequirements,
];
const BRAND_COLOR = PALETTES.light.primary.fill;

/** `assetsDirectory` is the icon directory, relative to the Expo project. */
export function createAppConfig(assetsDirectory: string): ExpoConfig {
  const identifier = process.env.APP_IDENTIFIER ?? 'app.nearhand';
  const linkHost = process.env.APP_URL ? new URL(process.env.APP_URL).hostname : null;
  return {
    name: 'Nearhand',
    slug: 'nearhand',
    scheme: ['nearhand', identifier],
    version: '0.1.0',
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    icon: `${assetsDirectory}/icon.png`,
    ios: {
      bundleIdentifier: identifier,
      supportsTablet: true,
      associatedDomains: linkHost ? [`applinks:${linkHost}`] : [],
      infoPlist: {
        UIBackgroundModes: [
          ...new Set(REQUIREMENTS.flatMap((requirements) => requirements.iosBackgroundModes ?? [])),
        ],
      },
    },
    android: {
      package: identifier,
      // A backup would copy a user's cache and outbox to another device.
      allowBackup: false,
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
      adaptiveIcon: {
        foregroundImage: `${assetsDirectory}/glyph.png`,
        monochromeImage: `${assetsDirectory}/glyph.png`,
        backgroundColor: BRAND_COLOR,
      },
      permissions: REQUIREMENTS.flatMap((requirements) => requirements.androidPermissions ?? []),
      intentFilters: linkHost
        ? [
            {
              action: 'VIEW',
              autoVerify: true,
              category: ['BROWSABLE', 'DEFAULT'],
              data: [{ scheme: 'https', host: linkHost }],
            },
          ]
        : [],
    },
    web: { output: 'single', favicon: `${assetsDirectory}/favicon.png`, themeColor: BRAND_COLOR },
    plugins: [
      [
        'expo-splash-screen',
        { image: `${assetsDirectory}/glyph.png`, imageWidth: 220, backgroundColor: BRAND_COLOR },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      'expo-localization',
      'expo-web-browser',
      ...REQUIREMENTS.flatMap((requirements) => requirements.plugins ?? []),
    ],
  };
}
