import type { NativeRequirements } from './native-requirements.types';
import { PERMISSION_TEXTS } from './permission-texts';

export const handsFreeRequirements: NativeRequirements = {
  plugins: [
    [
      'expo-speech-recognition',
      {
        microphonePermission: PERMISSION_TEXTS.microphone,
        speechRecognitionPermission: PERMISSION_TEXTS.speech,
        // Android System Intelligence, which provides the on-device recognizer.
        androidSpeechServicePackages: ['com.google.android.as'],
      },
    ],
  ],
};
