import type { Vocabulary } from '@nearhand/shared/hands-free';
import type { Transcript } from './recognizer.types';

/** The files of browser speech recognition, as paths on the app's own origin. */
export const SPEECH_FILES = {
  worker: '/speech/worker.mjs',
  captureWorklet: '/speech/capture-worklet.mjs',
  engineWorker: '/speech/vosk.worker.js',
  engineWasm: '/speech/vosk.wasm',
  // The engine caches the model in IndexedDB by URL. Increment the number when the model or its options change.
  engineModel: '/speech/vosk-model-en-us-1.tar',
  voiceActivityModel: '/speech/silero-vad.onnx',
  onnxRuntimeWasm: '/speech/ort-wasm-simd-threaded.wasm',
} as const;

export const CAPTURE_PROCESSOR_NAME = 'speech-capture';

export interface CapturedAudio {
  samples: Float32Array;
  /** `Date.now()` at the last sample. */
  capturedAt: number;
}

export interface SpeechWorkerRequest extends CapturedAudio {
  vocabulary: Vocabulary;
}

export type SpeechWorkerEvent =
  { type: 'ready' } | { type: 'failed' } | { type: 'transcript'; transcript: Transcript };
