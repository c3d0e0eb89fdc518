import {
  ExpoSpeechRecognitionModule as SpeechRecognition,
  type ExpoSpeechRecognitionErrorCode,
  type ExpoSpeechRecognitionErrorEvent,
  type ExpoSpeechRecognitionOptions,
  type ExpoSpeechRecognitionResultEvent,
} from 'expo-speech-recognition';
import { AppState, Platform, type AppStateStatus } from 'react-native';
import { findOnDeviceLocale, supportsOnDeviceRecognition } from './on-device-locale';
import type { Recognizer, RecognizerFailure, RecognizerOptions } from './recognizer.types';

/** Estimated delay between the start of speech and the first result. */
const FIRST_RESULT_DELAY_MS = 600;
/** iOS 17 and earlier emit a final result only after `stop()`, so a pause in the partial results calls it. */
const IOS_PAUSE_MS = 700;
const RESTART_DELAY_MS = 100;
const RETRY_DELAY_MS = 2000;
const MAX_CONSECUTIVE_ERROR_COUNT = 3;

const SESSION_OPTIONS: ExpoSpeechRecognitionOptions = {
  requiresOnDeviceRecognition: true,
  continuous: true,
  interimResults: true,
  maxAlternatives: 1,
  // The library's default mode, "measurement", lowers the playback volume and interrupts call audio.
  iosCategory: {
    category: 'playAndRecord',
    categoryOptions: ['defaultToSpeaker', 'allowBluetooth', 'mixWithOthers'],
    mode: 'default',
  },
};

const EXPECTED_ERRORS: ExpoSpeechRecognitionErrorCode[] = ['aborted', 'no-speech', 'speech-timeout'];
const PERMANENT_FAILURES: Partial<Record<ExpoSpeechRecognitionErrorCode, RecognizerFailure>> = {
  'not-allowed': 'denied',
  'service-not-allowed': 'unsupported',
  'language-not-supported': 'languageMissing',
};

/** Runs the platform recognizer in on-device mode, and restarts it whenever the platform ends a session. */
export function startRecognizer({
  language,
  getVocabulary,
  onStatus,
  onTranscript,
}: RecognizerOptions): Recognizer {
  let isStopped = false;
  let locale: string | null = null;
  let utteranceStartedAt: number | null = null;
  let errorCount = 0;
  let restartTimer: ReturnType<typeof setTimeout> | undefined;
  let pauseTimer: ReturnType<typeof setTimeout> | undefined;

  function reportFailure(failure: RecognizerFailure): void {
    locale = null;
    if (!isStopped) onStatus(failure);
  }

  function scheduleSession(delayMs: number): void {
    clearTimeout(restartTimer);
    restartTimer = setTimeout(() => {
      if (isStopped || !locale || AppState.currentState === 'background') return;
      SpeechRecognition.start({
        ...SESSION_OPTIONS,
        lang: locale,
        contextualStrings: [...getVocabulary().phrases],
      });
    }, delayMs);
  }

  function handleResult({ isFinal, results }: ExpoSpeechRecognitionResultEvent): void {
    errorCount = 0;
    clearTimeout(pauseTimer);
    const startedAt = utteranceStartedAt ?? Date.now() - FIRST_RESULT_DELAY_MS;
    utteranceStartedAt = isFinal ? null : startedAt;
    if (isFinal) onTranscript({ text: results[0]?.transcript ?? '', startedAt, endedAt: Date.now() });
    else if (Platform.OS === 'ios') pauseTimer = setTimeout(() => SpeechRecognition.stop(), IOS_PAUSE_MS);
  }

  function handleError({ error }: ExpoSpeechRecognitionErrorEvent): void {
    errorCount = EXPECTED_ERRORS.includes(error) ? 0 : errorCount + 1;
    const permanentFailure = PERMANENT_FAILURES[error];
    if (permanentFailure) reportFailure(permanentFailure);
    else if (errorCount >= MAX_CONSECUTIVE_ERROR_COUNT) onStatus('failed');
  }

  function handleEnd(): void {
    clearTimeout(pauseTimer);
    utteranceStartedAt = null;
    scheduleSession(errorCount === 0 ? RESTART_DELAY_MS : RETRY_DELAY_MS);
  }

  function handleAppStateChange(state: AppStateStatus): void {
    if (!locale) return;
    if (state === 'background') SpeechRecognition.abort();
    if (state === 'active') scheduleSession(RESTART_DELAY_MS);
  }

  async function initializeRecognizer(): Promise<void> {
    if (!supportsOnDeviceRecognition()) return reportFailure('unsupported');
    const { granted } = await SpeechRecognition.requestMicrophonePermissionsAsync();
    if (!granted) return reportFailure('denied');
    locale = await findOnDeviceLocale(language);
    if (!locale) return reportFailure('languageMissing');
    scheduleSession(RESTART_DELAY_MS);
  }

  const subscriptions = [
    SpeechRecognition.addListener('start', () => onStatus('listening')),
    SpeechRecognition.addListener('result', handleResult),
    SpeechRecognition.addListener('nomatch', () => (utteranceStartedAt = null)),
    SpeechRecognition.addListener('error', handleError),
    SpeechRecognition.addListener('end', handleEnd),
    AppState.addEventListener('change', handleAppStateChange),
  ];
  initializeRecognizer().catch(() => reportFailure('failed'));

  return {
    stop() {
      isStopped = true;
      clearTimeout(restartTimer);
      clearTimeout(pauseTimer);
      subscriptions.forEach((subscription) => subscription.remove());
      if (locale) SpeechRecognition.abort();
    },
  };
}
