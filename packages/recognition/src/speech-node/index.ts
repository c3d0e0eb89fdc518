export { speechModelFiles } from './model-files';
export { nodeSpeechRuntime } from './node-runtime';
export { readAudio } from './read-audio';
