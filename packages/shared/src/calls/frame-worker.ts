import type { MediaSession } from './media-session.types';

export interface FrameWorker {
  post(message: unknown): void;
  subscribe(listener: (message: unknown) => void): () => void;
  close(): void;
}

let workersOpened = 0;

/**
 * Runs a worker beside one participant's video (on a phone, in the call's web view), so that pixels never reach
 * the app's thread. Each time it posts `{ type: 'want-frame' }` it gets `{ type: 'frame', bitmap }`: a frame it has
 * not seen, or the same one again after 250 ms. Other messages are JSON; a crash is `{ type: 'error' }`.
 */
export function openFrameWorker(session: MediaSession, userId: string, source: string): FrameWorker {
  const workerId = ++workersOpened;
  void session.startWorker(workerId, userId, source);
  return {
    post: (message) => void session.postToWorker(workerId, message),
    subscribe: (listener) =>
      session.on('worker', (id, message) => {
        if (id === workerId) listener(message);
      }),
    close: () => void session.stopWorker(workerId),
  };
}
