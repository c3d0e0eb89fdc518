/** All speech code takes mono float samples at this rate. */
export const SAMPLE_RATE = 16_000;

/** The voice activity model classifies frames of 32 ms. */
export const FRAME_SAMPLE_COUNT = 512;
export const FRAME_DURATION_MS = (1000 * FRAME_SAMPLE_COUNT) / SAMPLE_RATE;

export function concatenateSamples(chunks: readonly Float32Array[]): Float32Array {
  const result = new Float32Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    result.set(chunk, offset);
    offset += chunk.length;
  }
  return result;
}
