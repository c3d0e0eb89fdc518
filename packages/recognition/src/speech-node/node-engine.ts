import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';
import { Worker } from 'node:worker_threads';
import { loadSpeechEngine, type EngineWorker, type SpeechEngine } from '../speech';
import { getSpeechFilePaths } from './model-files';

/**
 * Provides the web worker globals that the Vosk worker uses, then posts blob URLs for its two files.
 * It is inline source because the Cloud Functions bundle contains no separate worker files.
 */
const WORKER_SOURCE = `
import { parentPort, workerData } from 'node:worker_threads';
Object.assign(globalThis, {
  self: globalThis,
  location: { href: workerData.engineWorkerUrl },
  postMessage: (message) => parentPort.postMessage(message),
  addEventListener: (type, listener) => parentPort.on(type, (data) => listener({ data })),
});
// The library logs each extracted file regardless of its log level.
console.log = () => {};
await import(workerData.indexedDbUrl);
await import(workerData.engineWorkerUrl);
parentPort.postMessage({
  modelUrl: URL.createObjectURL(workerData.model),
  wasmUrl: URL.createObjectURL(workerData.wasm),
});`;

/** Starts the engine in a worker thread, which keeps the process alive until `close()` is called. */
export async function loadNodeSpeechEngine(modelArchive: Uint8Array): Promise<SpeechEngine> {
  const { engineWorker, engineWasm } = getSpeechFilePaths();
  const thread = new Worker(new URL(`data:text/javascript,${encodeURIComponent(WORKER_SOURCE)}`), {
    execArgv: [],
    workerData: {
      engineWorkerUrl: pathToFileURL(engineWorker).href,
      indexedDbUrl: pathToFileURL(createRequire(import.meta.url).resolve('fake-indexeddb/auto')).href,
      model: new Blob([Buffer.from(modelArchive)]),
      wasm: new Blob([await readFile(engineWasm)], { type: 'application/wasm' }),
    },
  });
  const [urls] = (await once(thread, 'message')) as [{ modelUrl: string; wasmUrl: string }];
  const worker: EngineWorker = {
    postMessage: (message) => thread.postMessage(message),
    onMessage: (listener) => thread.on('message', listener),
    onError: (listener) => thread.on('error', listener),
    terminate: () => void thread.terminate(),
  };
  return loadSpeechEngine(worker, urls);
}
