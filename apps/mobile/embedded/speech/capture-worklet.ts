import {
  CAPTURE_PROCESSOR_NAME,
  type CapturedAudio,
} from '../../src/services/hands-free/speech-worker-protocol';

// TypeScript's DOM library does not declare the audio worklet scope.
declare class AudioWorkletProcessor {
  readonly port: MessagePort;
}
declare function registerProcessor(name: string, processor: typeof AudioWorkletProcessor): void;

/** A multiple of the render quantum of 128 samples. */
const CHUNK_SAMPLE_COUNT = 512;

class CaptureProcessor extends AudioWorkletProcessor {
  private readonly samples = new Float32Array(CHUNK_SAMPLE_COUNT);
  private sampleCount = 0;

  process(inputs: Float32Array[][]): boolean {
    const quantum = inputs[0]?.[0];
    if (!quantum) return true;
    this.samples.set(quantum, this.sampleCount);
    this.sampleCount += quantum.length;
    if (this.sampleCount === CHUNK_SAMPLE_COUNT) {
      this.port.postMessage({ samples: this.samples, capturedAt: Date.now() } satisfies CapturedAudio);
      this.sampleCount = 0;
    }
    return true;
  }
}

registerProcessor(CAPTURE_PROCESSOR_NAME, CaptureProcessor);
