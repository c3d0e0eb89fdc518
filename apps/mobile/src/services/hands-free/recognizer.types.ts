import type { TimeRange, Vocabulary } from '@nearhand/shared/hands-free';
import type { Language } from '@nearhand/shared/i18n';

export type RecognizerFailure = 'denied' | 'unsupported' | 'languageMissing' | 'failed';
export type RecognizerStatus = 'starting' | 'listening' | RecognizerFailure;

/** One complete utterance. Its times are from `Date.now()`. */
export interface Transcript extends TimeRange {
  text: string;
}

export interface RecognizerOptions {
  language: Language;
  getVocabulary(): Vocabulary;
  onStatus(status: RecognizerStatus): void;
  onTranscript(transcript: Transcript): void;
}

/** Continuous speech recognition that runs entirely on the device. */
export interface Recognizer {
  /** Releases the microphone. No callback is called afterwards. */
  stop(): void;
}
