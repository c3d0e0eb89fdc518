import {
  concatenateSamples,
  createUtteranceSplitter,
  UNKNOWN_WORD,
  type RecognizedWord,
  type SpeechDecoder,
  type Utterance,
} from '../speech';
import { loadNodeSpeechEngine, loadNodeVoiceDetector, readAudio } from '../speech-node';
import { buildMaintenancePhrases } from './maintenance-phrases';
import { mergeHypotheses, type Hypotheses } from './merge-hypotheses';
import type { TimedText } from './transcript.types';

const UTTERANCE_LIMITS = { pauseMs: 600, maxDurationMs: 25_000 };
const DECODER_OPTIONS = [
  '--acoustic-scale=1.3',
  '--beam=13',
  '--lattice-beam=4',
  // Ends a segment after every `push`. Unlike `flush`, this preserves the speaker adaptation.
  '--endpoint.rule4.min-trailing-silence=0',
];
/** The general decoder is the slower one, so its search is pruned harder. */
const GENERAL_DECODER_OPTIONS = [...DECODER_OPTIONS, '--max-active=1200'];
const PADDING_BLOCK_LENGTH = 2048;
const PADDING_BLOCK_COUNT = 5;

type Decoders = Record<keyof Hypotheses, SpeechDecoder>;

async function detectUtterances(audioPath: string): Promise<Utterance[]> {
  const splitter = createUtteranceSplitter(await loadNodeVoiceDetector(), UTTERANCE_LIMITS);
  const utterances: Utterance[] = [];
  for await (const samples of readAudio(audioPath)) utterances.push(...(await splitter.push(samples)));
  return [...utterances, ...splitter.flush()];
}

function computeEnergy(samples: Float32Array): number {
  return samples.reduce((sum, sample) => sum + sample * sample, 0);
}

/** Appends copies of the quietest block of `samples`, because the decoder lags its input by about half a second. */
function padWithBackgroundNoise(samples: Float32Array): Float32Array {
  let quietestBlock = samples.subarray(-PADDING_BLOCK_LENGTH);
  for (let offset = 0; offset + PADDING_BLOCK_LENGTH <= samples.length; offset += PADDING_BLOCK_LENGTH) {
    const block = samples.subarray(offset, offset + PADDING_BLOCK_LENGTH);
    if (computeEnergy(block) < computeEnergy(quietestBlock)) quietestBlock = block;
  }
  return concatenateSamples([samples, ...Array.from({ length: PADDING_BLOCK_COUNT }, () => quietestBlock)]);
}

async function decodeUtterance(decoders: Decoders, utterance: Utterance): Promise<Hypotheses> {
  const samples = padWithBackgroundNoise(utterance.samples);
  const [general, domain] = await Promise.all([
    decoders.general.push(samples),
    decoders.domain.push(samples),
  ]);
  // The decoders' clock excludes the skipped silence, so word times are rebased onto the utterance's start.
  const offsetSec = utterance.startSec - Math.min(...[...general, ...domain].map(({ startSec }) => startSec));
  const shiftWord = (word: RecognizedWord): RecognizedWord => ({
    ...word,
    startSec: word.startSec + offsetSec,
    endSec: word.endSec + offsetSec,
  });
  return { general: general.map(shiftWord), domain: domain.map(shiftWord) };
}

/**
 * Recognises the English speech in an audio file, as lower-case words without punctuation. Two worker threads decode
 * it in parallel, one with the general language model and one with a maintenance language model.
 */
export async function transcribeAudio(
  audioPath: string,
  onProgress: (positionSec: number) => void,
): Promise<TimedText[]> {
  const enginePromises = [
    loadNodeSpeechEngine(GENERAL_DECODER_OPTIONS),
    loadNodeSpeechEngine(DECODER_OPTIONS),
  ] as const;
  try {
    const [generalEngine, domainEngine, utterances] = await Promise.all([
      ...enginePromises,
      detectUtterances(audioPath),
    ]);
    const phrases = buildMaintenancePhrases();
    const decoders = {
      general: await generalEngine.createDecoder(),
      domain: await domainEngine.createDecoder([...phrases, UNKNOWN_WORD]),
    };
    const hypotheses: Hypotheses = { general: [], domain: [] };
    for (const utterance of utterances) {
      const { general, domain } = await decodeUtterance(decoders, utterance);
      hypotheses.general.push(...general);
      hypotheses.domain.push(...domain);
      onProgress(utterance.endSec);
    }
    return mergeHypotheses(hypotheses, new Set(phrases.flatMap((phrase) => phrase.split(' '))));
  } finally {
    await Promise.allSettled(enginePromises.map(async (engine) => (await engine).close()));
  }
}
