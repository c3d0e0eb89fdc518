import { SAMPLE_RATE } from './audio';
import { END_TOKEN, textOf, type Hypothesis, type Moonshine } from './moonshine';

/** Nobody speaks faster. The cap also stops the decoder when noise sends it into a loop. */
const MAX_TOKENS_PER_SECOND = 7;
const SPARE_TOKENS = 4;

export interface Reading {
  text: string;
  logProbability: number;
}

function likeliestToken(next: Float32Array, from: number): number {
  let best = from;
  for (let token = from + 1; token < next.length; token++) {
    if ((next[token] ?? -Infinity) > (next[best] ?? -Infinity)) best = token;
  }
  return best;
}

/** Follows the likeliest token at each step. */
export async function readFreely(start: Hypothesis, seconds: number): Promise<Reading> {
  const limit = Math.ceil(seconds * MAX_TOKENS_PER_SECOND) + SPARE_TOKENS;
  const tokens: number[] = [];
  let hypothesis = start;
  let logProbability = 0;
  while (tokens.length < limit) {
    // In noise the model gives up before its first word, though the voice detector has heard speech.
    const token = likeliestToken(hypothesis.next, tokens.length === 0 ? END_TOKEN + 1 : END_TOKEN);
    logProbability += hypothesis.next[token] ?? -Infinity;
    if (token === END_TOKEN) break;
    tokens.push(token);
    hypothesis = await hypothesis.extend(token);
  }
  return { text: textOf(tokens), logProbability };
}

/** Transcribes one stretch of speech of up to about 30 s. */
export async function transcribe(moonshine: Moonshine, samples: Float32Array): Promise<string> {
  const { text } = await readFreely(await moonshine(samples), samples.length / SAMPLE_RATE);
  return text;
}
