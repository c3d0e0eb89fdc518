import type { Recognizer, RecognizerFailure, RecognizerOptions } from './recognizer.types';
import {
  CAPTURE_PROCESSOR_NAME,
  SPEECH_FILES,
  type CapturedAudio,
  type SpeechWorkerEvent,
  type SpeechWorkerRequest,
} from './speech-worker-protocol';

/** The sample rate of the speech models. */
const SAMPLE_RATE = 16_000;
/** The acoustic model needs a normal input level, and does not benefit from noise suppression. */
const MICROPHONE_CONSTRAINTS: MediaStreamConstraints = {
  audio: { channelCount: 1, echoCancellation: true, noiseSuppression: false, autoGainControl: true },
};
const SERVICE_WORKER_TIMEOUT_MS = 15_000;

/** The service worker caches the speech files for offline use only if it controls the page when they load. */
async function waitForServiceWorker(): Promise<void> {
  const { serviceWorker } = navigator;
  if (!(await serviceWorker?.getRegistration()) || serviceWorker.controller) return;
  await new Promise((resolve) => {
    serviceWorker.addEventListener('controllerchange', resolve, { once: true });
    setTimeout(resolve, SERVICE_WORKER_TIMEOUT_MS);
  });
}

/** Streams the microphone to a worker that runs the bundled English model. */
export function startRecognizer({
  language,
  getVocabulary,
  onStatus,
  onTranscript,
}: RecognizerOptions): Recognizer {
  const abortController = new AbortController();
  const { signal } = abortController;

  /** Calls `release` when the recognizer stops. If it already has, calls it at once and throws. */
  function registerCleanup(release: () => unknown): void {
    if (signal.aborted) release();
    signal.throwIfAborted();
    signal.addEventListener('abort', release);
  }

  function reportFailure(failure: RecognizerFailure): void {
    if (!signal.aborted) onStatus(failure);
    abortController.abort();
  }

  async function loadWorker(): Promise<Worker> {
    await waitForServiceWorker();
    const worker = new Worker(SPEECH_FILES.worker, { type: 'module' });
    registerCleanup(() => worker.terminate());
    return new Promise((resolve) => {
      worker.onerror = () => reportFailure('failed');
      worker.onmessage = ({ data: event }: MessageEvent<SpeechWorkerEvent>) => {
        if (event.type === 'ready') resolve(worker);
        else if (event.type === 'failed') reportFailure('failed');
        else onTranscript(event.transcript);
      };
    });
  }

  async function connectMicrophone(worker: Worker): Promise<void> {
    const stream = await navigator.mediaDevices.getUserMedia(MICROPHONE_CONSTRAINTS);
    registerCleanup(() => stream.getTracks().forEach((track) => track.stop()));
    stream.getAudioTracks()[0]?.addEventListener('ended', () => reportFailure('failed'));

    const context = new AudioContext({ sampleRate: SAMPLE_RATE });
    registerCleanup(() => context.close());
    await context.audioWorklet.addModule(SPEECH_FILES.captureWorklet);
    signal.throwIfAborted();
    const captureNode = new AudioWorkletNode(context, CAPTURE_PROCESSOR_NAME, { numberOfOutputs: 0 });
    captureNode.port.onmessage = ({ data: audio }: MessageEvent<CapturedAudio>) =>
      worker.postMessage({ ...audio, vocabulary: getVocabulary() } satisfies SpeechWorkerRequest);
    context.createMediaStreamSource(stream).connect(captureNode);
  }

  async function initializeRecognizer(): Promise<void> {
    if (!navigator.mediaDevices || typeof AudioWorkletNode === 'undefined')
      return reportFailure('unsupported');
    if (language !== 'en') return reportFailure('languageMissing');
    await connectMicrophone(await loadWorker());
    onStatus('listening');
  }

  initializeRecognizer().catch((error: unknown) => {
    const isDenied = error instanceof DOMException && error.name === 'NotAllowedError';
    reportFailure(isDenied ? 'denied' : 'failed');
  });
  return { stop: () => abortController.abort() };
}
