import type { InferenceSession, Tensor, TensorConstructor } from 'onnxruntime-web';
import { joinSamples, SAMPLE_RATE } from './audio';
import { outputOf } from './outputs';

/** Gives the chance that a frame holds speech. It remembers earlier frames, so each stream needs its own. */
export type VoiceDetector = (frame: Float32Array) => Promise<number>;

/** Silero expects each frame to begin with the tail of the one before. */
const CONTEXT_SAMPLES = 64;

export function createVoiceDetector(session: InferenceSession, Tensor: TensorConstructor): VoiceDetector {
  const sr = new Tensor('int64', BigInt64Array.of(BigInt(SAMPLE_RATE)), []);
  let state: Tensor = new Tensor('float32', new Float32Array(2 * 128), [2, 1, 128]);
  let context = new Float32Array(CONTEXT_SAMPLES);

  return async (frame) => {
    const samples = joinSamples([context, frame]);
    const outputs = await session.run({
      input: new Tensor('float32', samples, [1, samples.length]),
      state,
      sr,
    });
    state = outputOf(outputs, 'stateN');
    context = frame.slice(-CONTEXT_SAMPLES);
    return Number(outputOf(outputs, 'output').data[0]);
  };
}
