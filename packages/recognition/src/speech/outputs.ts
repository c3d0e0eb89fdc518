import type { InferenceSession, Tensor } from 'onnxruntime-web';

export function outputOf(outputs: InferenceSession.ReturnType, name: string): Tensor {
  const tensor = outputs[name];
  if (!tensor) throw new Error(`The speech model has no output named ${name}`);
  return tensor;
}
