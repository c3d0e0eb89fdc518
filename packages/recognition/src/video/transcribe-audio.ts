import { availableParallelism } from 'node:os';
import { concatenateSamples, createUtteranceSplitter, SAMPLE_RATE, type Utterance } from '../speech';
import { buildModelArchive, loadNodeSpeechEngine, loadNodeVoiceDetector, readAudio } from '../speech-node';
import { MAINTENANCE_CORPUS } from './maintenance-phrases';
import { restoreTradeTerms } from './sound-alikes';
import type { TimedText } from './transcript.types';

const UTTERANCE_LIMITS = { pauseMs: 600, maxDurationMs: 25_000 };
const DECODER_OPTIONS = [
  '--acoustic-scale=1.15',
  '--beam=13',
  '--lattice-beam=4',
  '--max-active=1200',
  // Ends a segment after every `push`. Unlike `flush`, this preserves the speaker adaptation.
  '--endpoint.rule4.min-trailing-silence=0',
];
/** The decoder lags its input by about this much, so each utterance is pushed with the start of the next. */
const LOOKAHEAD_SAMPLE_COUNT = 0.42 * SAMPLE_RATE;
/** Each worker thread holds a copy of the model. */
const MAX_WORKER_COUNT = 2;
/** Below this, loading another copy of the model takes longer than it saves. */
const MIN_SPEECH_SEC_PER_WORKER = 15;

let cachedModelArchive: Promise<Uint8Array> | undefined;

async function detectUtterances(audioPath: string): Promise<Utterance[]> {
  const splitter = createUtteranceSplitter(await loadNodeVoiceDetector(), UTTERANCE_LIMITS);
  const utterances: Utterance[] = [];
  for await (const samples of readAudio(audioPath)) utterances.push(...(await splitter.push(samples)));
  return [...utterances, ...splitter.flush()];
}

/** The decoder's clock excludes the skipped silence, so word times are rebased onto the utterance's start. */
function rebaseWordTimes(words: readonly TimedText[], utterance: Utterance): TimedText[] {
  const offsetSec = utterance.startSec - (words[0]?.startSec ?? 0);
  return words.map(({ text, startSec, endSec }) => ({
    text,
    startSec: startSec + offsetSec,
    endSec: endSec + offsetSec,
  }));
}

async function decodeInWorker(
  modelArchive: Uint8Array,
  utterances: readonly Utterance[],
  onUtteranceDecoded: () => void,
): Promise<TimedText[]> {
  const engine = await loadNodeSpeechEngine(modelArchive);
  try {
    const decoder = await engine.createDecoder();
    const words: TimedText[] = [];
    for (const [index, utterance] of utterances.entries()) {
      const samples = concatenateSamples([
        utterance.samples.subarray(index === 0 ? 0 : LOOKAHEAD_SAMPLE_COUNT),
        (utterances[index + 1] ?? utterance).samples.subarray(0, LOOKAHEAD_SAMPLE_COUNT),
      ]);
      words.push(...rebaseWordTimes(await decoder.push(samples), utterance));
      onUtteranceDecoded();
    }
    return words;
  } finally {
    engine.close();
  }
}

/** Each worker gets consecutive utterances, so that its decoder adapts to the speaker and the room. */
function partitionUtterances(utterances: readonly Utterance[]): Utterance[][] {
  const speechSec = utterances.reduce((sum, { startSec, endSec }) => sum + endSec - startSec, 0);
  const usefulWorkerCount = Math.max(1, Math.floor(speechSec / MIN_SPEECH_SEC_PER_WORKER));
  const workerCount = Math.min(MAX_WORKER_COUNT, availableParallelism(), usefulWorkerCount);
  const partitionSize = Math.ceil(utterances.length / workerCount);
  return Array.from({ length: workerCount }, (_, index) =>
    utterances.slice(index * partitionSize, (index + 1) * partitionSize),
  );
}

/** Recognises the English speech in an audio file, as lower-case words without punctuation. */
export async function transcribeAudio(
  audioPath: string,
  onProgress: (fraction: number) => void,
): Promise<TimedText[]> {
  const utterances = await detectUtterances(audioPath);
  if (utterances.length === 0) return [];
  const modelArchive = await (cachedModelArchive ??= buildModelArchive(DECODER_OPTIONS, MAINTENANCE_CORPUS));
  let decodedCount = 0;
  const wordsByPartition = await Promise.all(
    partitionUtterances(utterances).map((partition) =>
      decodeInWorker(modelArchive, partition, () => onProgress(++decodedCount / utterances.length)),
    ),
  );
  return restoreTradeTerms(wordsByPartition.flat());
}
