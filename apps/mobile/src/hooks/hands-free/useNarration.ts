import { useCallback, useEffect } from 'react';
import { voiceSession } from '../../services/hands-free/voice-session';
import { useAppSelector } from '../useStore';

/** Returns a function that reads text aloud in the app's language and returns its cancel function. */
export function useSpeak(): (text: string) => () => void {
  const language = useAppSelector((state) => state.preferences.language);
  return useCallback((text) => voiceSession.narrator.speak(text, language), [language]);
}

/** Reads `text` aloud on mount and whenever `text` or `repeatKey` changes. */
export function useNarration(text: string, repeatKey?: number): void {
  const speak = useSpeak();
  useEffect(() => speak(text), [speak, text, repeatKey]);
}
