export { interpretTranscript, splitSpokenWords } from './interpret-transcript';
export { NUMBER_WORDS } from './spoken-number';
export type { Vocabulary, VoiceInput } from './voice.types';
export { createCommandRegistry, type CommandRegistry, type VoiceTrigger } from './command-registry';
export { createEchoGate, type TimeRange } from './echo-gate';
export { listCommandPhrases, MAX_SELECTABLE_ITEMS } from './command-phrases';
