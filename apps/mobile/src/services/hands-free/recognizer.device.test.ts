import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { AppState, Platform, type AppStateStatus } from 'react-native';
import { startRecognizer } from './recognizer';

const mockListeners = new Map<string, (event: unknown) => void>();
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-GB' }] }));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    start: jest.fn(),
    stop: jest.fn(),
    abort: jest.fn(),
    supportsOnDeviceRecognition: jest.fn(),
    requestMicrophonePermissionsAsync: jest.fn(),
    getSupportedLocales: async () => ({
      locales: ['en-US', 'en-GB', 'ar-SA'],
      installedLocales: ['en-US', 'en-GB'],
    }),
    addListener(name: string, listener: (event: unknown) => void) {
      mockListeners.set(name, listener);
      return { remove: () => mockListeners.delete(name) };
    },
  },
}));

const nativeModule = jest.mocked(ExpoSpeechRecognitionModule);

function emitEvent(name: string, event: unknown = null) {
  mockListeners.get(name)?.(event);
}

function emitResult(transcript: string, isFinal: boolean) {
  emitEvent('result', { isFinal, results: [{ transcript }] });
}

function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  jest.mocked(AppState.addEventListener).mock.lastCall![1](state);
}

async function startTestRecognizer(language: 'en' | 'ar' = 'en') {
  const callbacks = { onStatus: jest.fn(), onTranscript: jest.fn() };
  const getVocabulary = () => ({ phrases: ['Next'], acceptsNumbers: false, acceptsDictation: false });
  const recognizer = startRecognizer({ language, getVocabulary, ...callbacks });
  await jest.runAllTimersAsync();
  return { recognizer, ...callbacks };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  AppState.currentState = 'active';
  nativeModule.supportsOnDeviceRecognition.mockReturnValue(true);
  nativeModule.requestMicrophonePermissionsAsync.mockResolvedValue({ granted: true } as never);
});
afterEach(() => jest.clearAllTimers());

test('starts in on-device mode with the device locale', async () => {
  await startTestRecognizer();
  expect(nativeModule.start).toHaveBeenCalledWith(
    expect.objectContaining({ requiresOnDeviceRecognition: true, lang: 'en-GB' }),
  );
});

test('does not start without on-device support', async () => {
  nativeModule.supportsOnDeviceRecognition.mockReturnValue(false);
  const { onStatus } = await startTestRecognizer();
  expect(onStatus).toHaveBeenCalledWith('unsupported');
  expect(nativeModule.start).not.toHaveBeenCalled();
});

test('does not start in a language that is not available on the device', async () => {
  const { onStatus } = await startTestRecognizer('ar');
  expect(onStatus).toHaveBeenCalledWith('languageMissing');
  expect(nativeModule.start).not.toHaveBeenCalled();
});

test('reports a denied microphone', async () => {
  nativeModule.requestMicrophonePermissionsAsync.mockResolvedValue({ granted: false } as never);
  expect((await startTestRecognizer()).onStatus).toHaveBeenCalledWith('denied');
});

test('reports the final transcript and no partial one', async () => {
  const { onTranscript } = await startTestRecognizer();
  emitResult('next', false);
  emitResult('next valve is stuck', true);
  expect(onTranscript.mock.calls).toEqual([[expect.objectContaining({ text: 'next valve is stuck' })]]);
});

test('restarts when the platform ends a session', async () => {
  await startTestRecognizer();
  emitEvent('error', { error: 'no-speech' });
  emitEvent('end');
  jest.runAllTimers();
  expect(nativeModule.start).toHaveBeenCalledTimes(2);
});

test('reports a failure after repeated errors', async () => {
  const { onStatus } = await startTestRecognizer();
  for (let count = 0; count < 3; count++) emitEvent('error', { error: 'audio-capture' });
  expect(onStatus).toHaveBeenLastCalledWith('failed');
});

test('releases the microphone in the background', async () => {
  await startTestRecognizer();
  setAppState('background');
  emitEvent('end');
  jest.runAllTimers();
  expect(nativeModule.abort).toHaveBeenCalledTimes(1);
  expect(nativeModule.start).toHaveBeenCalledTimes(1);
});

test('resumes in the foreground', async () => {
  await startTestRecognizer();
  setAppState('background');
  setAppState('active');
  jest.runAllTimers();
  expect(nativeModule.start).toHaveBeenCalledTimes(2);
});

test('does not restart after stop', async () => {
  const { recognizer } = await startTestRecognizer();
  emitEvent('end');
  recognizer.stop();
  jest.runAllTimers();
  expect(nativeModule.start).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'android') {
  test('does not start on Android 12, which cannot guarantee on-device recognition', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(32);
    await startTestRecognizer();
    expect(nativeModule.start).not.toHaveBeenCalled();
  });
} else {
  test('requests the final result after a pause', async () => {
    await startTestRecognizer();
    emitResult('next', false);
    jest.runAllTimers();
    expect(nativeModule.stop).toHaveBeenCalledTimes(1);
  });
}
