export { SAMPLE_RATE } from './audio';
export { loadSpeechModels, type SpeechModels } from './models';
export { transcribeRecording, type TranscriptSegment } from './recording';
export type { SpeechModelName, SpeechRuntime } from './runtime.types';
export { transcribe } from './transcribe';
export type { UtteranceLimits } from './utterances';
