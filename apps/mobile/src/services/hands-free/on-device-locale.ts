import type { Language } from '@nearhand/shared/i18n';
import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

/** Below Android 13, `requiresOnDeviceRecognition` only sets a hint that the recognizer may ignore. */
const MIN_ANDROID_API_LEVEL = 33;

export function supportsOnDeviceRecognition(): boolean {
  if (Platform.OS === 'android' && Platform.Version < MIN_ANDROID_API_LEVEL) return false;
  return ExpoSpeechRecognitionModule.supportsOnDeviceRecognition();
}

/** Returns a locale of `language` that is recognized without a network service, or null if there is none. */
export async function findOnDeviceLocale(language: Language): Promise<string | null> {
  const deviceLocale = getLocales()[0].languageTag;
  const matchesLanguage = (locale: string): boolean => locale.split('-')[0] === language;

  // iOS reports on-device support for the device locale only, and the library silently uses Apple's
  // servers for a locale without that support.
  if (Platform.OS === 'ios') return matchesLanguage(deviceLocale) ? deviceLocale : null;

  const { installedLocales } = await ExpoSpeechRecognitionModule.getSupportedLocales({});
  const candidates = installedLocales.filter(matchesLanguage);
  return candidates.includes(deviceLocale) ? deviceLocale : (candidates[0] ?? null);
}
