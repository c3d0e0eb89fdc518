import type { Language } from '@nearhand/shared/i18n';
import * as Speech from 'expo-speech';
import { findNarrationVoice } from './narration-voice';

// Some engines never report completion, which would block voice commands indefinitely.
const BASE_TIMEOUT_MS = 4000;
const TIMEOUT_PER_CHARACTER_MS = 150;

export interface Narrator {
  /** Reads `text` aloud, interrupting the previous text. Returns a function that cancels this text only. */
  speak(text: string, language: Language): () => void;
  stop(): void;
}

export function createNarrator(onSpeakingChange: (isSpeaking: boolean) => void): Narrator {
  let latestRequestId = 0;
  let timeout: ReturnType<typeof setTimeout> | null = null;

  function stop(): void {
    latestRequestId++;
    if (timeout === null) return;
    clearTimeout(timeout);
    timeout = null;
    void Speech.stop();
    onSpeakingChange(false);
  }

  function speak(text: string, language: Language): () => void {
    stop();
    const requestId = latestRequestId;
    const endRequest = (): void => {
      if (requestId === latestRequestId) stop();
    };

    void findNarrationVoice(language).then((voice) => {
      if (!voice || requestId !== latestRequestId) return;
      timeout = setTimeout(endRequest, BASE_TIMEOUT_MS + text.length * TIMEOUT_PER_CHARACTER_MS);
      onSpeakingChange(true);
      Speech.speak(text.slice(0, Speech.maxSpeechInputLength), {
        ...voice,
        onDone: endRequest,
        onStopped: endRequest,
        onError: endRequest,
      });
    });
    return endRequest;
  }

  return { speak, stop };
}
