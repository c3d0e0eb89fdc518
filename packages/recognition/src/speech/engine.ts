import type { ClientMessage, ServerMessage } from '@lichess-org/vosk-browser';
import { SAMPLE_RATE } from './audio';

/** Kaldi expects samples in the range of 16-bit integers. */
const SAMPLE_SCALE = 32_768;
const LOG_LEVEL_ERRORS_ONLY = -2;

/** The word that a decoder with a phrase list reports for speech outside that list, if the list includes it. */
export const UNKNOWN_WORD = '[unk]';

export interface RecognizedWord {
  text: string;
  /** Measured from the first sample that the decoder received. */
  startSec: number;
  endSec: number;
  /** From 0 to 1. */
  confidence: number;
}

export interface SpeechDecoder {
  /** Returns the words of a segment if `samples` complete one, and otherwise an empty array. */
  push(samples: Float32Array): Promise<RecognizedWord[]>;
  /** Ends the current segment and returns its words. This also resets the speaker adaptation. */
  flush(): Promise<RecognizedWord[]>;
  close(): Promise<void>;
}

export interface SpeechEngine {
  /** With `phrases` (lower case), the decoder uses a bigram model of them instead of general English. */
  createDecoder(phrases?: readonly string[]): Promise<SpeechDecoder>;
  /** Terminates the worker and rejects pending requests. */
  close(): void;
}

/** A connection to the Vosk worker, which is a web worker in the browser and a worker thread in Node. */
export interface EngineWorker {
  postMessage(message: ClientMessage): void;
  /** The reply to a `create` message is `undefined`. */
  onMessage(listener: (message: ServerMessage | undefined) => void): void;
  onError(listener: (error: Error) => void): void;
  terminate(): void;
}

interface PendingRequest {
  resolve(words: RecognizedWord[]): void;
  reject(error: Error): void;
}

function extractWords(reply: ServerMessage | undefined): RecognizedWord[] {
  if (reply?.event !== 'result' || !reply.result.text) return [];
  return reply.result.result.map(({ word, start, end, conf }) => ({
    text: word,
    startSec: start,
    endSec: end,
    confidence: conf,
  }));
}

/** Loads the model into `worker`. The library's own client is not used, because it requires a DOM `Worker`. */
export async function loadSpeechEngine(
  worker: EngineWorker,
  urls: { modelUrl: string; wasmUrl: string },
): Promise<SpeechEngine> {
  // The worker replies exactly once to every message except `set`, in order.
  const pendingRequests: PendingRequest[] = [];
  let fatalError: Error | null = null;
  let decoderCount = 0;

  function sendRequest(message: ClientMessage): Promise<RecognizedWord[]> {
    if (fatalError) return Promise.reject(fatalError);
    return new Promise((resolve, reject) => {
      pendingRequests.push({ resolve, reject });
      worker.postMessage(message);
    });
  }

  function terminateWorker(error: Error): void {
    fatalError = error;
    worker.terminate();
    pendingRequests.splice(0).forEach(({ reject }) => reject(error));
  }

  async function createDecoder(phrases?: readonly string[]): Promise<SpeechDecoder> {
    const recognizerId = `decoder-${decoderCount++}`;
    const grammar = phrases && JSON.stringify(phrases);
    await sendRequest({ action: 'create', recognizerId, sampleRate: SAMPLE_RATE, grammar });
    worker.postMessage({ action: 'set', recognizerId, key: 'words', value: true });
    return {
      push(samples) {
        const data = samples.map((sample) => sample * SAMPLE_SCALE);
        return sendRequest({ action: 'audioChunk', recognizerId, sampleRate: SAMPLE_RATE, data });
      },
      flush: () => sendRequest({ action: 'retrieveFinalResult', recognizerId }),
      async close() {
        await sendRequest({ action: 'remove', recognizerId });
      },
    };
  }

  const close = (): void => terminateWorker(new Error('The speech engine is closed.'));
  worker.onError(terminateWorker);
  worker.onMessage((reply) => {
    const request = pendingRequests.shift();
    if (reply?.event === 'error') request?.reject(new Error(`The speech engine failed: ${reply.error}`));
    else request?.resolve(extractWords(reply));
  });

  worker.postMessage({ action: 'set', key: 'logLevel', value: LOG_LEVEL_ERRORS_ONLY });
  try {
    await sendRequest({ action: 'load', ...urls });
  } catch (error) {
    close();
    throw error;
  }
  return { createDecoder, close };
}
