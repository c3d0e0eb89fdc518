import type { Language } from '@nearhand/shared/i18n';
import { getAvailableVoicesAsync, type SpeechOptions, type WebVoice } from 'expo-speech';

/** Returns null if `language` has no local voice: a remote voice would send the text to the browser vendor. */
export async function findNarrationVoice(language: Language): Promise<SpeechOptions | null> {
  if (!('speechSynthesis' in window)) return null;
  const voices = (await getAvailableVoicesAsync()) as WebVoice[];
  const candidates = voices.filter((voice) => voice.localService && voice.language.startsWith(language));
  const voice = candidates.find(({ isDefault }) => isDefault) ?? candidates[0];
  return voice ? { language: voice.language, voice: voice.identifier } : null;
}
