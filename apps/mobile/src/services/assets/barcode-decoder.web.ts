const WORKER_URL = '/embedded/barcode-worker.js';
const FRAME_INTERVAL_MS = 40;

/** Decodes the frames of `video` in a worker, one at a time, until the returned function is called. */
export function startBarcodeDecoder(
  video: HTMLVideoElement,
  onCode: (text: string) => void,
  onError: () => void,
): () => void {
  const worker = new Worker(WORKER_URL);
  let stopped = false;

  async function sendFrame(): Promise<void> {
    // createImageBitmap rejects until the video has a frame.
    const frame = await createImageBitmap(video).catch(() => null);
    if (frame) worker.postMessage(frame, [frame]);
    else scheduleFrame();
  }

  function scheduleFrame(): void {
    if (!stopped) setTimeout(sendFrame, FRAME_INTERVAL_MS);
  }

  worker.addEventListener('error', onError);
  worker.addEventListener('message', ({ data: text }: MessageEvent<string | null>) => {
    if (text && !stopped) onCode(text);
    scheduleFrame();
  });
  scheduleFrame();

  return () => {
    stopped = true;
    worker.terminate();
  };
}
