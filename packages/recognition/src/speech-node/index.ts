export { readAudio } from './read-audio';
export { loadNodeVoiceDetector } from './voice-detector';
