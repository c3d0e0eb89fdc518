import { FRAME_MS, FRAME_SAMPLES, joinSamples } from './audio';
import type { VoiceDetector } from './voice-activity';

export interface Utterance {
  /** Where the speech begins and ends, from the start of the stream. */
  startSec: number;
  endSec: number;
  /** The speech, with a little of the quiet on either side. */
  samples: Float32Array;
}

export interface UtteranceLimits {
  /** Quiet of this length ends an utterance. */
  pauseMs: number;
  /** Speech that runs longer is cut at its quietest moment. */
  longestMs: number;
}

export interface UtteranceSplitter {
  /** Takes any amount of audio and returns the utterances that it completes. Await each call before the next. */
  push(samples: Float32Array): Promise<Utterance[]>;
  /** Ends the stream and returns the utterance that was under way, if any. */
  end(): Utterance[];
}

interface Frame {
  index: number;
  samples: Float32Array;
  voice: number;
}

// Speech starts above one level and lasts until it falls under a lower one, so soft endings stay in.
const STARTS_ABOVE = 0.5;
const LASTS_ABOVE = 0.3;
const LEAD_FRAMES = 10;
const TAIL_FRAMES = 8;
const FEWEST_VOICED_FRAMES = 3;

export function createUtteranceSplitter(detect: VoiceDetector, limits: UtteranceLimits): UtteranceSplitter {
  let unframed: Float32Array = new Float32Array(0);
  let frames: Frame[] = [];
  let framesSeen = 0;
  let speech: { first: number; last: number } | null = null;

  function take(first: number, last: number, upTo: number): Utterance[] {
    const taken = frames.filter(({ index }) => index <= upTo);
    frames = frames.filter(({ index }) => index > last);
    if (taken.filter(({ voice }) => voice > LASTS_ABOVE).length < FEWEST_VOICED_FRAMES) return [];
    return [
      {
        startSec: (first * FRAME_MS) / 1000,
        endSec: ((last + 1) * FRAME_MS) / 1000,
        samples: joinSamples(taken.map(({ samples }) => samples)),
      },
    ];
  }

  function end(): Utterance[] {
    if (!speech) return [];
    const { first, last } = speech;
    speech = null;
    return take(first, last, last + TAIL_FRAMES);
  }

  function add(frame: Frame): Utterance[] {
    frames.push(frame);
    if (!speech) {
      frames = frames.slice(-LEAD_FRAMES - 1);
      if (frame.voice > STARTS_ABOVE) speech = { first: frame.index, last: frame.index };
      return [];
    }
    if (frame.voice > LASTS_ABOVE) speech.last = frame.index;
    if ((frame.index - speech.last) * FRAME_MS >= limits.pauseMs) return end();
    if ((frame.index - speech.first) * FRAME_MS < limits.longestMs) return [];

    const { first, last } = speech;
    const cut = frames.slice(frames.length >> 1).reduce((a, b) => (b.voice <= a.voice ? b : a)).index;
    if (cut >= last) return end();
    speech = { first: cut + 1, last };
    return take(first, cut, cut);
  }

  return {
    async push(samples) {
      const utterances: Utterance[] = [];
      unframed = joinSamples([unframed, samples]);
      while (unframed.length >= FRAME_SAMPLES) {
        const frame = unframed.slice(0, FRAME_SAMPLES);
        unframed = unframed.subarray(FRAME_SAMPLES);
        utterances.push(...add({ index: framesSeen++, samples: frame, voice: await detect(frame) }));
      }
      return utterances;
    },
    end,
  };
}
