import type { Page } from '@playwright/test';
import type { Device } from './device';

// The real getUserMedia still runs first, so that the browser's permission state applies.
const INIT_SCRIPT = `if (navigator.mediaDevices) {
  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async (constraints) => {
    (await getUserMedia(constraints)).getTracks().forEach((track) => track.stop());
    const canvas = Object.assign(document.createElement('canvas'), { width: 1280, height: 720 });
    const context = canvas.getContext('2d');
    const stream = canvas.captureStream();
    const timer = setInterval(() => {
      if (!stream.active) clearInterval(timer);
      context.fillStyle = 'gray';
      context.fillRect(0, 0, canvas.width, canvas.height);
      const image = window.virtualCameraImage;
      if (image) context.drawImage(image, (canvas.width - image.width) / 2, (canvas.height - image.height) / 2);
    }, 66);
    return stream;
  };
}`;

/** For `beforeLoad`. Replaces the camera's video with a 720p canvas at 15 frames per second. */
export async function installVirtualCamera({ context }: Device): Promise<void> {
  await context.addInitScript(INIT_SCRIPT);
}

/** Puts an encoded image at the centre of the virtual camera's frame. A null `image` clears the frame. */
export async function showToCamera(page: Page, image: Buffer | null): Promise<void> {
  await page.evaluate(async (base64) => {
    const blob = base64 && (await (await fetch(`data:;base64,${base64}`)).blob());
    Object.assign(window, { virtualCameraImage: blob && (await createImageBitmap(blob)) });
    performance.mark('camera-image-changed');
  }, image?.toString('base64'));
}
