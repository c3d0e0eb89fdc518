import type { MediaSession } from './media-session.types';

export interface FrameWorker {
  post(message: unknown): void;
  subscribe(listener: (message: unknown) => void): () => void;
  close(): void;
}

let lastWorkerId = 0;

/**
 * Runs the script `source` in a Web Worker next to `userId`'s video (on a phone, inside the call's web view), so
 * pixels never reach the app's thread. Each `{ type: 'request-frame' }` that it posts is answered with
 * `{ type: 'frame', bitmap }`: the next new frame, or the current one after 250 ms. All other messages are JSON.
 * An uncaught worker error is reported as `{ type: 'error' }`.
 */
export function openFrameWorker(session: MediaSession, userId: string, source: string): FrameWorker {
  const workerId = ++lastWorkerId;
  void session.startWorker(workerId, userId, source);
  return {
    post: (message) => void session.postToWorker(workerId, message),
    subscribe: (listener) =>
      session.on('worker', (senderId, message) => {
        if (senderId === workerId) listener(message);
      }),
    close: () => void session.stopWorker(workerId),
  };
}
