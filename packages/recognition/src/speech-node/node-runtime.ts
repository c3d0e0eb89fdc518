import { InferenceSession, Tensor } from 'onnxruntime-node';
import type { SpeechRuntime } from '../speech';
import { speechModelFiles } from './model-files';

export const nodeSpeechRuntime: SpeechRuntime = {
  Tensor,
  // The models are too small to gain from a thread pool, whose idle threads spin.
  open: (model) =>
    InferenceSession.create(speechModelFiles()[model], { intraOpNumThreads: 1, logSeverityLevel: 3 }),
};
