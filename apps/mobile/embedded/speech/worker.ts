import {
  createCommandListener,
  createVoiceDetector,
  loadSpeechEngine,
  SAMPLE_RATE,
  type CommandListener,
  type EngineWorker,
} from '@nearhand/recognition/speech';
import { env, InferenceSession, Tensor } from 'onnxruntime-web/wasm';
import {
  SPEECH_FILES,
  type SpeechWorkerEvent,
  type SpeechWorkerRequest,
} from '../../src/services/hands-free/speech-worker-protocol';

function postEvent(event: SpeechWorkerEvent): void {
  self.postMessage(event);
}

function reportFailure(error: unknown): void {
  console.error(error);
  postEvent({ type: 'failed' });
}

function startEngineWorker(): EngineWorker {
  const worker = new Worker(SPEECH_FILES.engineWorker, { type: 'module' });
  return {
    postMessage: (message) => worker.postMessage(message),
    onMessage: (listener) => worker.addEventListener('message', ({ data }) => listener(data)),
    onError: (listener) => worker.addEventListener('error', ({ message }) => listener(new Error(message))),
    terminate: () => worker.terminate(),
  };
}

async function loadListener(): Promise<CommandListener> {
  env.wasm.numThreads = 1;
  env.wasm.wasmPaths = { wasm: SPEECH_FILES.onnxRuntimeWasm };
  const [engine, voiceActivitySession] = await Promise.all([
    loadSpeechEngine(startEngineWorker(), {
      modelUrl: SPEECH_FILES.engineModel,
      wasmUrl: SPEECH_FILES.engineWasm,
    }),
    InferenceSession.create(SPEECH_FILES.voiceActivityModel, { logSeverityLevel: 3 }),
  ]);
  return createCommandListener(engine, createVoiceDetector(voiceActivitySession, Tensor));
}

function serveRequests(listener: CommandListener): void {
  let streamSampleCount = 0;
  let queue = Promise.resolve();

  async function handleRequest({ samples, capturedAt, vocabulary }: SpeechWorkerRequest): Promise<void> {
    streamSampleCount += samples.length;
    const streamStartedAt = capturedAt - (1000 * streamSampleCount) / SAMPLE_RATE;
    for (const { text, startSec, endSec } of await listener.push(samples, vocabulary)) {
      const transcript = {
        text,
        startedAt: streamStartedAt + 1000 * startSec,
        endedAt: streamStartedAt + 1000 * endSec,
      };
      postEvent({ type: 'transcript', transcript });
    }
  }

  self.addEventListener('message', ({ data: request }: MessageEvent<SpeechWorkerRequest>) => {
    queue = queue.then(() => handleRequest(request)).catch(reportFailure);
  });
  postEvent({ type: 'ready' });
}

loadListener().then(serveRequests, reportFailure);
