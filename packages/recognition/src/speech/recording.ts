import type { SpeechModels } from './models';
import { transcribe } from './transcribe';
import { createUtteranceSplitter, type Utterance, type UtteranceLimits } from './utterances';

export interface TranscriptSegment {
  startSec: number;
  endSec: number;
  text: string;
}

const SENTENCES: UtteranceLimits = { pauseMs: 450, longestMs: 20_000 };

/** Transcribes audio of any length, holding only the current utterance in memory. Silence gives no segments. */
export async function transcribeRecording(
  models: SpeechModels,
  chunks: Iterable<Float32Array> | AsyncIterable<Float32Array>,
  limits: UtteranceLimits = SENTENCES,
): Promise<TranscriptSegment[]> {
  const splitter = createUtteranceSplitter(models.newVoiceDetector(), limits);
  const segments: TranscriptSegment[] = [];

  async function read(utterances: Utterance[]): Promise<void> {
    for (const { startSec, endSec, samples } of utterances) {
      const text = await transcribe(models.moonshine, samples);
      if (text) segments.push({ startSec, endSec, text });
    }
  }

  for await (const chunk of chunks) await read(await splitter.push(chunk));
  await read(splitter.end());
  return segments;
}
