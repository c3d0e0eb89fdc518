import { createCommandRegistry, createEchoGate, interpretTranscript } from '@nearhand/shared/hands-free';
import type { CommandRegistry, VoiceInput } from '@nearhand/shared/hands-free';
import type { Language } from '@nearhand/shared/i18n';
import { i18n } from '../i18n';
import { playFeedback } from './feedback';
import { createNarrator, type Narrator } from './narrator';
import { isRealWearDevice } from './realwear';
import { startRecognizer } from './recognizer';
import type { RecognizerStatus, Transcript } from './recognizer.types';

/** WearHF reports no timing, so a click is attributed to speech during this preceding interval. */
const REALWEAR_UTTERANCE_MS = 700;

export interface VoiceSessionListeners {
  onStatus(status: RecognizerStatus): void;
  onInput(input: VoiceInput): void;
  onNarratingChange(isNarrating: boolean): void;
}

export interface VoiceSession {
  registry: CommandRegistry;
  narrator: Narrator;
  /** Returns the function that stops listening. */
  startListening(language: Language): () => void;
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
export function createVoiceSession({
  onStatus,
  onInput,
  onNarratingChange,
}: VoiceSessionListeners): VoiceSession {
  const registry = createCommandRegistry();
  const echoGate = createEchoGate();
  const narrator = createNarrator((isSpeaking) => {
    echoGate.setPlaying('narration', isSpeaking, Date.now());
    onNarratingChange(isSpeaking);
  });

  function handleTranscript(transcript: Transcript): void {
    if (echoGate.overlapsPlayback(transcript) && !isStopReadingCommand(transcript.text)) return;
    const input = registry.dispatchTranscript(transcript.text);
    if (!input) return;
    playFeedback();
    onInput(input);
  }

  function startListening(language: Language): () => void {
    if (isRealWearDevice()) {
      onStatus('listening');
      return () => undefined;
    }
    onStatus('starting');
    const recognizer = startRecognizer({ language, onStatus, onTranscript: handleTranscript });
    const updateVocabulary = (): void => recognizer.setVocabulary(registry.getVocabulary());
    const unsubscribe = registry.subscribe(updateVocabulary);
    updateVocabulary();
    return () => {
      unsubscribe();
      recognizer.stop();
    };
  }

  return {
    registry,
    narrator,
    startListening,
    setRemoteSpeaking: (isSpeaking) => echoGate.setPlaying('call', isSpeaking, Date.now()),
    handleRealWearClick: (phrase) =>
      handleTranscript({ text: phrase, startedAt: Date.now() - REALWEAR_UTTERANCE_MS, endedAt: Date.now() }),
  };
}
