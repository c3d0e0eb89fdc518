import type { InferenceSession, Tensor, TensorConstructor } from 'onnxruntime-web';
import { concatenateSamples, SAMPLE_RATE } from './audio';

/** Returns the probability that a frame contains speech. It is stateful, so each stream needs its own. */
export type VoiceDetector = (frame: Float32Array) => Promise<number>;

/** Silero VAD expects each frame to be prefixed with the last samples of the previous frame. */
const CONTEXT_SAMPLE_COUNT = 64;

/** `session` is Silero VAD, loaded by the Node or the browser build of ONNX Runtime. */
export function createVoiceDetector(session: InferenceSession, Tensor: TensorConstructor): VoiceDetector {
  const sampleRate = new Tensor('int64', BigInt64Array.of(BigInt(SAMPLE_RATE)), []);
  let state: Tensor = new Tensor('float32', new Float32Array(2 * 128), [2, 1, 128]);
  let context = new Float32Array(CONTEXT_SAMPLE_COUNT);

  return async (frame) => {
    const samples = concatenateSamples([context, frame]);
    const input = new Tensor('float32', samples, [1, samples.length]);
    const { output, stateN } = await session.run({ input, state, sr: sampleRate });
    if (!output || !stateN)
      throw new Error('The voice activity model must have outputs "output" and "stateN".');
    state = stateN;
    context = frame.slice(-CONTEXT_SAMPLE_COUNT);
    return Number(output.data[0]);
  };
}
