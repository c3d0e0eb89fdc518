import { createMoonshine, type Moonshine } from './moonshine';
import type { SpeechRuntime } from './runtime.types';
import { createVoiceDetector, type VoiceDetector } from './voice-activity';

export interface SpeechModels {
  moonshine: Moonshine;
  newVoiceDetector(): VoiceDetector;
}

export async function loadSpeechModels(runtime: SpeechRuntime): Promise<SpeechModels> {
  const voiceActivity = await runtime.open('voiceActivity');
  const encoder = await runtime.open('encoder');
  const decoder = await runtime.open('decoder');
  return {
    moonshine: createMoonshine(encoder, decoder, runtime.Tensor),
    newVoiceDetector: () => createVoiceDetector(voiceActivity, runtime.Tensor),
  };
}
