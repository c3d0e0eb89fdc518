import { COMMAND_DECODER_OPTIONS, createCommandListener } from '@nearhand/recognition/speech';
import {
  buildModelArchive,
  loadNodeSpeechEngine,
  loadNodeVoiceDetector,
  readAudio,
} from '@nearhand/recognition/speech-node';
import { interpretTranscript, listCommandPhrases, type Vocabulary } from '@nearhand/shared/hands-free';

/** Every command of every screen at once, which is stricter than any single screen. */
const VOCABULARY: Vocabulary = {
  phrases: listCommandPhrases(),
  acceptsNumbers: true,
  acceptsDictation: false,
};

export async function probeFile(file: string): Promise<{ heard: string[] }> {
  const engine = await loadNodeSpeechEngine(await buildModelArchive(COMMAND_DECODER_OPTIONS));
  try {
    const listener = await createCommandListener(engine, await loadNodeVoiceDetector());
    const heard: string[] = [];
    for await (const samples of readAudio(file)) {
      for (const { text } of await listener.push(samples, VOCABULARY)) {
        const input = interpretTranscript(text, VOCABULARY);
        if (input?.kind === 'command') heard.push(input.phrase.toLowerCase());
        if (input?.kind === 'number') heard.push(String(input.value));
      }
    }
    return { heard };
  } finally {
    engine.close();
  }
}
