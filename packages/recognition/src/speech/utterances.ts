import { concatenateSamples, FRAME_DURATION_MS, FRAME_SAMPLE_COUNT } from './audio';
import type { VoiceDetector } from './voice-activity';

export interface Utterance {
  /** Start and end of the speech, measured from the start of the stream. */
  startSec: number;
  endSec: number;
  /** The speech, padded with some of the non-speech audio on both sides. */
  samples: Float32Array;
}

export interface UtteranceLimits {
  /** A pause of this duration ends an utterance. */
  pauseMs: number;
  /** Longer speech is split at the frame with the lowest speech probability. */
  maxDurationMs: number;
}

export interface UtteranceSplitter {
  /** Accepts any number of samples and returns the completed utterances. Calls must not overlap. */
  push(samples: Float32Array): Promise<Utterance[]>;
  /** Ends the stream and returns the utterance in progress, if any. */
  flush(): Utterance[];
}

interface Frame {
  index: number;
  samples: Float32Array;
  speechProbability: number;
}

// Hysteresis: the lower threshold keeps quiet word endings inside the utterance.
const START_THRESHOLD = 0.5;
const CONTINUE_THRESHOLD = 0.3;
const LEADING_FRAME_COUNT = 10;
const TRAILING_FRAME_COUNT = 8;
const MIN_SPEECH_FRAME_COUNT = 3;

function isSpeech(frame: Frame): boolean {
  return frame.speechProbability > CONTINUE_THRESHOLD;
}

function findSplitIndex(frames: readonly Frame[]): number {
  const secondHalf = frames.slice(Math.floor(frames.length / 2));
  return secondHalf.reduce((lowest, frame) =>
    frame.speechProbability <= lowest.speechProbability ? frame : lowest,
  ).index;
}

/** `onSpeechSamples` receives each utterance's audio while it is spoken, including the pause that ends it. */
export function createUtteranceSplitter(
  detectVoice: VoiceDetector,
  limits: UtteranceLimits,
  onSpeechSamples?: (samples: Float32Array) => void,
): UtteranceSplitter {
  let pendingSamples: Float32Array = new Float32Array(0);
  let frames: Frame[] = [];
  let frameCount = 0;
  let speech: { firstIndex: number; lastIndex: number } | null = null;

  function extractUtterance(firstIndex: number, lastIndex: number, trailingFrameCount: number): Utterance[] {
    const extracted = frames.filter(({ index }) => index <= lastIndex + trailingFrameCount);
    frames = frames.filter(({ index }) => index > lastIndex);
    if (extracted.filter(isSpeech).length < MIN_SPEECH_FRAME_COUNT) return [];
    return [
      {
        startSec: (firstIndex * FRAME_DURATION_MS) / 1000,
        endSec: ((lastIndex + 1) * FRAME_DURATION_MS) / 1000,
        samples: concatenateSamples(extracted.map(({ samples }) => samples)),
      },
    ];
  }

  function flush(): Utterance[] {
    if (!speech) return [];
    const { firstIndex, lastIndex } = speech;
    speech = null;
    return extractUtterance(firstIndex, lastIndex, TRAILING_FRAME_COUNT);
  }

  function appendFrame(frame: Frame): Utterance[] {
    frames.push(frame);
    if (!speech) {
      frames = frames.slice(-LEADING_FRAME_COUNT - 1);
      if (frame.speechProbability <= START_THRESHOLD) return [];
      speech = { firstIndex: frame.index, lastIndex: frame.index };
      frames.forEach(({ samples }) => onSpeechSamples?.(samples));
      return [];
    }
    onSpeechSamples?.(frame.samples);
    if (isSpeech(frame)) speech.lastIndex = frame.index;
    const { firstIndex, lastIndex } = speech;
    if ((frame.index - lastIndex) * FRAME_DURATION_MS >= limits.pauseMs) return flush();
    if ((frame.index - firstIndex) * FRAME_DURATION_MS < limits.maxDurationMs) return [];

    const splitIndex = findSplitIndex(frames);
    if (splitIndex >= lastIndex) return flush();
    speech = { firstIndex: splitIndex + 1, lastIndex };
    return extractUtterance(firstIndex, splitIndex, 0);
  }

  async function push(samples: Float32Array): Promise<Utterance[]> {
    const utterances: Utterance[] = [];
    pendingSamples = concatenateSamples([pendingSamples, samples]);
    while (pendingSamples.length >= FRAME_SAMPLE_COUNT) {
      const frameSamples = pendingSamples.slice(0, FRAME_SAMPLE_COUNT);
      pendingSamples = pendingSamples.subarray(FRAME_SAMPLE_COUNT);
      const speechProbability = await detectVoice(frameSamples);
      utterances.push(...appendFrame({ index: frameCount++, samples: frameSamples, speechProbability }));
    }
    return utterances;
  }

  return { push, flush };
}
