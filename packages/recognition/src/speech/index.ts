export { concatenateSamples, SAMPLE_RATE } from './audio';
export { createUtteranceSplitter, type Utterance, type UtteranceLimits } from './utterances';
export { createVoiceDetector, type VoiceDetector } from './voice-activity';
export {
  loadSpeechEngine,
  UNKNOWN_WORD,
  type EngineWorker,
  type RecognizedWord,
  type SpeechDecoder,
  type SpeechEngine,
} from './engine';
export {
  COMMAND_DECODER_OPTIONS,
  createCommandListener,
  type CommandListener,
  type TranscribedUtterance,
} from './command-listener';
