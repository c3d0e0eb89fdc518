import { COMMAND_DECODER_OPTIONS } from '@nearhand/recognition/speech';
import { buildModelArchive, getSpeechFilePaths } from '@nearhand/recognition/speech-node';
import { SPEECH_FILES } from '../../src/services/hands-free/speech-worker-protocol';
import type { EmbedConfig } from '../embed.types';

const filePaths = getSpeechFilePaths();

export const embed: EmbedConfig = {
  scripts: { [SPEECH_FILES.worker]: 'worker.ts', [SPEECH_FILES.captureWorklet]: 'capture-worklet.ts' },
  files: {
    [SPEECH_FILES.engineWorker]: filePaths.engineWorker,
    [SPEECH_FILES.engineWasm]: filePaths.engineWasm,
    [SPEECH_FILES.voiceActivityModel]: filePaths.voiceActivityModel,
    [SPEECH_FILES.onnxRuntimeWasm]: require.resolve('onnxruntime-web/ort-wasm-simd-threaded.wasm'),
  },
  generatedFiles: { [SPEECH_FILES.engineModel]: () => buildModelArchive(COMMAND_DECODER_OPTIONS) },
};
