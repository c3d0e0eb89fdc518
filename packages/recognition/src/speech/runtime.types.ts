import type { InferenceSession, TensorConstructor } from 'onnxruntime-web';

export type SpeechModelName = 'voiceActivity' | 'encoder' | 'decoder';

/** What the speech code needs from ONNX Runtime, whose Node and browser builds share this API. */
export interface SpeechRuntime {
  Tensor: TensorConstructor;
  open(model: SpeechModelName): Promise<InferenceSession>;
}
