import { interpretTranscript, listCommandPhrases, type Vocabulary } from '@nearhand/shared/hands-free';
import { concatenateSamples, FRAME_SAMPLE_COUNT, SAMPLE_RATE } from './audio';
import { buildCommandGrammar, correctSoundAlikes } from './command-grammar';
import type { RecognizedWord, SpeechDecoder, SpeechEngine } from './engine';
import { createUtteranceSplitter, type Utterance, type UtteranceLimits } from './utterances';
import { verifyWords } from './verify-words';
import type { VoiceDetector } from './voice-activity';

const UTTERANCE_LIMITS: UtteranceLimits = { pauseMs: 380, maxDurationMs: 30_000 };
const PADDING_SAMPLE_COUNT = SAMPLE_RATE / 5;
const MAX_PADDING_COUNT = 8;
/** The engine computes a partial result for every chunk, so single frames would waste time. */
const DECODER_BATCH_FRAME_COUNT = 4;

/** The engine must be loaded with these Kaldi options. */
export const COMMAND_DECODER_OPTIONS = [
  '--acoustic-scale=1.5',
  '--beam=24',
  '--lattice-beam=3',
  '--endpoint.rule4.min-trailing-silence=0.3',
];

export interface TranscribedUtterance {
  text: string;
  /** Measured from the start of the stream. */
  startSec: number;
  endSec: number;
}

export interface CommandListener {
  /** Returns the utterances that `samples` complete, except those that fail verification. Calls must not overlap. */
  push(samples: Float32Array, vocabulary: Vocabulary): Promise<TranscribedUtterance[]>;
}

function joinWords(words: readonly RecognizedWord[]): string {
  return words.map(({ text }) => text).join(' ');
}

/**
 * Repeats the utterance's trailing background noise until the decoder detects an endpoint. Unlike `flush`, this
 * keeps the speaker adaptation, which matters most for short words in noise.
 */
async function padUntilEndpoint(
  push: SpeechDecoder['push'],
  utterance: Utterance,
): Promise<RecognizedWord[]> {
  for (let count = 0; count < MAX_PADDING_COUNT; count++) {
    const words = await push(utterance.samples.subarray(-PADDING_SAMPLE_COUNT));
    if (words.length > 0) return words;
  }
  return [];
}

/** Decodes speech with the command grammar while it is spoken, and with general English for dictation. */
export async function createCommandListener(
  engine: SpeechEngine,
  detectVoice: VoiceDetector,
): Promise<CommandListener> {
  // One grammar serves every screen, because a new decoder would lose the speaker adaptation.
  const commandDecoder = await engine.createDecoder(buildCommandGrammar(listCommandPhrases()));
  const dictationDecoder = await engine.createDecoder();
  const pendingChunks: Float32Array[] = [];
  const utteranceWords: RecognizedWord[] = [];
  const splitter = createUtteranceSplitter(detectVoice, UTTERANCE_LIMITS, (chunk) =>
    pendingChunks.push(chunk),
  );
  let streamSampleCount = 0;
  let decodedSampleCount = 0;

  function pushToCommandDecoder(samples: Float32Array): Promise<RecognizedWord[]> {
    decodedSampleCount += samples.length;
    return commandDecoder.push(samples);
  }

  async function decodeCommand(utterance: Utterance): Promise<string> {
    // The decoder skips the audio between utterances, so its clock differs from the stream's.
    const offsetSec = (decodedSampleCount - streamSampleCount) / SAMPLE_RATE;
    const speech = { startSec: utterance.startSec + offsetSec, endSec: utterance.endSec + offsetSec };
    const words = [...utteranceWords.splice(0), ...(await padUntilEndpoint(pushToCommandDecoder, utterance))];
    // A previous utterance that reached no endpoint shares its segment with this one.
    const currentWords = words.filter(({ endSec }) => endSec > speech.startSec);
    return verifyWords(currentWords, speech) ? correctSoundAlikes(joinWords(currentWords)) : '';
  }

  async function decodeDictation(utterance: Utterance): Promise<string> {
    const words = await dictationDecoder.push(utterance.samples);
    return joinWords([...words, ...(await padUntilEndpoint(dictationDecoder.push, utterance))]);
  }

  async function transcribeUtterance(utterance: Utterance, vocabulary: Vocabulary): Promise<string> {
    const text = await decodeCommand(utterance);
    const isCommand = interpretTranscript(text, vocabulary)?.kind === 'command';
    return vocabulary.acceptsDictation && !isCommand ? decodeDictation(utterance) : text;
  }

  async function push(samples: Float32Array, vocabulary: Vocabulary): Promise<TranscribedUtterance[]> {
    const results: TranscribedUtterance[] = [];
    for (let offset = 0; offset < samples.length; offset += FRAME_SAMPLE_COUNT) {
      const frame = samples.subarray(offset, offset + FRAME_SAMPLE_COUNT);
      streamSampleCount += frame.length;
      const [utterance] = await splitter.push(frame);
      if (utterance || pendingChunks.length >= DECODER_BATCH_FRAME_COUNT) {
        utteranceWords.push(...(await pushToCommandDecoder(concatenateSamples(pendingChunks.splice(0)))));
      }
      if (!utterance) continue;
      const text = await transcribeUtterance(utterance, vocabulary);
      if (text) results.push({ text, startSec: utterance.startSec, endSec: utterance.endSec });
    }
    return results;
  }

  return { push };
}
