import type { Language } from '@nearhand/shared/i18n';
import type { SpeechOptions } from 'expo-speech';

/** The system's text-to-speech engine selects the voice that the user configured for `language`. */
export async function findNarrationVoice(language: Language): Promise<SpeechOptions | null> {
  return { language };
}
