import {
  createCommandRegistry,
  createEchoGate,
  interpretTranscript,
  type CommandRegistry,
  type VoiceInput,
} from '@nearhand/shared/hands-free';
import type { Language } from '@nearhand/shared/i18n';
import { i18n } from '../i18n';
import { playFeedback } from './feedback';
import { createNarrator, type Narrator } from './narrator';
import { isRealWearDevice } from './realwear';
import { startRecognizer } from './recognizer';
import type { Recognizer, RecognizerStatus, Transcript } from './recognizer.types';

/** WearHF reports no timing, so a click is attributed to speech during this preceding interval. */
const REALWEAR_UTTERANCE_MS = 700;
const INPUT_DISPLAY_MS = 4000;

export interface VoiceState {
  status: RecognizerStatus;
  isNarrating: boolean;
  isRemoteSpeaking: boolean;
  /** The most recent accepted input, cleared after a few seconds. */
  recentInput: VoiceInput | null;
}

export interface VoiceSession {
  registry: CommandRegistry;
  narrator: Narrator;
  getState(): VoiceState;
  /** Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
  /** Starts the recognizer, replacing one that is running or has failed. */
  startListening(language: Language): void;
  stopListening(): void;
  setRemoteSpeaking(isSpeaking: boolean): void;
  /** A click on RealWear is a recognized phrase, so it passes the same echo check as a transcript. */
  handleRealWearClick(phrase: string): void;
}

/** "Stop reading" is exempt from the echo check: obeying an echo of it only ends the narration. */
function isStopReadingCommand(text: string): boolean {
  const phrases = [i18n.t('handsFree.commands.stopReading')];
  return interpretTranscript(text, { phrases, acceptsNumbers: false, acceptsDictation: false }) !== null;
}

/** Connects the recognizer to the registered controls, discarding speech that the device itself played. */
function createVoiceSession(): VoiceSession {
  const listeners = new Set<() => void>();
  const registry = createCommandRegistry();
  const echoGate = createEchoGate();
  let state: VoiceState = {
    status: 'starting',
    isNarrating: false,
    isRemoteSpeaking: false,
    recentInput: null,
  };
  let recognizer: Recognizer | null = null;
  let inputTimer: ReturnType<typeof setTimeout> | undefined;

  function updateState(changes: Partial<VoiceState>): void {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  }

  const narrator = createNarrator((isNarrating) => {
    echoGate.setPlaying('narration', isNarrating, Date.now());
    updateState({ isNarrating });
  });

  function handleTranscript(transcript: Transcript): void {
    if (echoGate.overlapsPlayback(transcript) && !isStopReadingCommand(transcript.text)) return;
    const input = registry.dispatchTranscript(transcript.text);
    if (!input) return;
    playFeedback();
    updateState({ recentInput: input });
    clearTimeout(inputTimer);
    inputTimer = setTimeout(() => updateState({ recentInput: null }), INPUT_DISPLAY_MS);
  }

  function stopListening(): void {
    recognizer?.stop();
    recognizer = null;
  }

  function startListening(language: Language): void {
    stopListening();
    if (isRealWearDevice()) return updateState({ status: 'listening' });
    updateState({ status: 'starting' });
    recognizer = startRecognizer({
      language,
      getVocabulary: registry.getVocabulary,
      onStatus: (status) => updateState({ status }),
      onTranscript: handleTranscript,
    });
  }

  return {
    registry,
    narrator,
    startListening,
    stopListening,
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setRemoteSpeaking(isRemoteSpeaking) {
      echoGate.setPlaying('call', isRemoteSpeaking, Date.now());
      updateState({ isRemoteSpeaking });
    },
    handleRealWearClick: (phrase) =>
      handleTranscript({ text: phrase, startedAt: Date.now() - REALWEAR_UTTERANCE_MS, endedAt: Date.now() }),
  };
}

/** A device has one microphone and one loudspeaker, so the app has one session. */
export const voiceSession = createVoiceSession();
