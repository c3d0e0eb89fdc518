export { readAudio } from './read-audio';
export { loadNodeVoiceDetector } from './voice-detector';
export { buildModelArchive, getSpeechFilePaths } from './model-files';
export { loadNodeSpeechEngine } from './node-engine';
export type { DomainCorpus } from './class-bigrams';
