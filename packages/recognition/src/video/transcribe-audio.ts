import { createUtteranceSplitter, type SpeechDecoder, type Utterance } from '../speech';
import { loadNodeSpeechEngine, loadNodeVoiceDetector, readAudio } from '../speech-node';
import type { TimedText } from './transcript.types';

const UTTERANCE_LIMITS = { pauseMs: 600, maxDurationMs: 25_000 };
/** A wider search than the model's defaults, which are tuned for live use on a phone. */
const DECODER_OPTIONS = ['--beam=13', '--max-active=7000', '--lattice-beam=6'];

async function* readUtterances(audioPath: string): AsyncGenerator<Utterance> {
  const splitter = createUtteranceSplitter(await loadNodeVoiceDetector(), UTTERANCE_LIMITS);
  for await (const samples of readAudio(audioPath)) yield* await splitter.push(samples);
  yield* splitter.flush();
}

/** The decoder's clock excludes the skipped silence, so word times are rebased onto the utterance's start. */
async function decodeUtterance(decoder: SpeechDecoder, utterance: Utterance): Promise<TimedText[]> {
  const words = [...(await decoder.push(utterance.samples)), ...(await decoder.flush())];
  const offsetSec = utterance.startSec - (words[0]?.startSec ?? 0);
  return words.map(({ text, startSec, endSec }) => ({
    text,
    startSec: startSec + offsetSec,
    endSec: endSec + offsetSec,
  }));
}

/** Recognises the English speech in an audio file, as lower-case words without punctuation. */
export async function transcribeAudio(
  audioPath: string,
  onProgress: (positionSec: number) => void,
): Promise<TimedText[]> {
  const engine = await loadNodeSpeechEngine(DECODER_OPTIONS);
  try {
    const decoder = await engine.createDecoder();
    const words: TimedText[] = [];
    for await (const utterance of readUtterances(audioPath)) {
      words.push(...(await decodeUtterance(decoder, utterance)));
      onProgress(utterance.endSec);
    }
    return words;
  } finally {
    engine.close();
  }
}
