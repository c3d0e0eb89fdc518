import { InferenceSession, Tensor } from 'onnxruntime-node';
import { createVoiceDetector, type VoiceDetector } from '../speech';
import { getSpeechFilePaths } from './model-files';

let cachedSession: Promise<InferenceSession> | undefined;

/** Returns a detector for one audio stream. The weights ship in an npm package, so nothing is downloaded. */
export async function loadNodeVoiceDetector(): Promise<VoiceDetector> {
  const modelPath = getSpeechFilePaths().voiceActivityModel;
  // The model is too small to benefit from a thread pool, whose idle threads busy-wait.
  cachedSession ??= InferenceSession.create(modelPath, { intraOpNumThreads: 1, logSeverityLevel: 3 });
  return createVoiceDetector(await cachedSession, Tensor);
}
