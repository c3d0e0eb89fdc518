import tokenizer from 'llama-tokenizer-js';
import type { InferenceSession, Tensor, TensorConstructor } from 'onnxruntime-web';
import { outputOf } from './outputs';

export const START_TOKEN = 1;
export const END_TOKEN = 2;

/** Moonshine tiny: 8 attention heads of 36 values. */
const EMPTY_CACHE_SHAPE = [0, 8, 1, 36];
const CACHE_PREFIX = 'past_key_values';

/** The decoder's view after some tokens. It never changes, so several continuations can branch from it. */
export interface Hypothesis {
  /** Log probability of each token of the vocabulary coming next. */
  next: Float32Array;
  extend(token: number): Promise<Hypothesis>;
}

/** Encodes a stretch of speech and returns the hypothesis that holds no words yet. */
export type Moonshine = (samples: Float32Array) => Promise<Hypothesis>;

export function tokensOf(text: string): number[] {
  return tokenizer.encode(text, false);
}

export function textOf(tokens: readonly number[]): string {
  // The model's vocabulary ends in reserved ids that stand for no text.
  const known = tokens.filter((token) => token < tokenizer.vocabById.length);
  return tokenizer.decode(known, false, false).trim();
}

function logSoftmax(logits: Float32Array): Float32Array {
  let peak = -Infinity;
  for (const logit of logits) if (logit > peak) peak = logit;
  let total = 0;
  for (const logit of logits) total += Math.exp(logit - peak);
  const shift = peak + Math.log(total);
  return logits.map((logit) => logit - shift);
}

export function createMoonshine(
  encoder: InferenceSession,
  decoder: InferenceSession,
  Tensor: TensorConstructor,
): Moonshine {
  const cacheNames = decoder.inputNames.filter((name) => name.startsWith(CACHE_PREFIX));
  const emptyCache = Object.fromEntries(
    cacheNames.map((name) => [name, new Tensor('float32', new Float32Array(0), EMPTY_CACHE_SHAPE)]),
  );

  async function decode(
    speech: Tensor,
    token: number,
    past: Record<string, Tensor> | null,
  ): Promise<Hypothesis> {
    const outputs = await decoder.run({
      input_ids: new Tensor('int64', BigInt64Array.of(BigInt(token)), [1, 1]),
      encoder_hidden_states: speech,
      use_cache_branch: new Tensor('bool', [past !== null]),
      ...(past ?? emptyCache),
    });
    const cache = Object.fromEntries(
      cacheNames.map((name) => {
        // Attention over the audio is computed by the first step only.
        const kept = name.includes('.encoder.') ? past?.[name] : undefined;
        return [name, kept ?? outputOf(outputs, name.replace(CACHE_PREFIX, 'present'))];
      }),
    );
    return {
      next: logSoftmax(outputOf(outputs, 'logits').data as Float32Array),
      extend: (nextToken) => decode(speech, nextToken, cache),
    };
  }

  return async (samples) => {
    const outputs = await encoder.run({ input_values: new Tensor('float32', samples, [1, samples.length]) });
    return decode(outputOf(outputs, 'last_hidden_state'), START_TOKEN, null);
  };
}
