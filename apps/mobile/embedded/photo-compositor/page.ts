import {
  BOARD_BACKGROUND_COLOR,
  buildShapesSvg,
  type CompositeCommand,
  type CompositeReport,
} from '@nearhand/shared/marks';
import { postToApp, subscribeToApp } from '../app-bridge';

const MAX_PHOTO_WIDTH = 1920;
const JPEG_QUALITY = 0.9;

const postReport: (report: CompositeReport) => void = postToApp;

function loadImage(uri: string): Promise<HTMLImageElement> {
  return new Promise((resolve, reject) => {
    const image = new Image();
    image.onload = () => resolve(image);
    image.onerror = () => reject(new Error('Image decoding failed'));
    image.src = uri;
  });
}

async function compositePhoto({ photoUri, shapes }: CompositeCommand): Promise<string> {
  const photo = await loadImage(photoUri);
  const scale = Math.min(1, MAX_PHOTO_WIDTH / photo.naturalWidth);
  const size = {
    width: Math.round(photo.naturalWidth * scale),
    height: Math.round(photo.naturalHeight * scale),
  };
  const overlay = await loadImage(
    `data:image/svg+xml;charset=utf-8,${encodeURIComponent(buildShapesSvg(shapes, size))}`,
  );
  const canvas = Object.assign(document.createElement('canvas'), size);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('2D canvas context is unavailable');
  context.fillStyle = BOARD_BACKGROUND_COLOR;
  context.fillRect(0, 0, size.width, size.height);
  context.drawImage(photo, 0, 0, size.width, size.height);
  context.drawImage(overlay, 0, 0);
  const dataUri = canvas.toDataURL('image/jpeg', JPEG_QUALITY);
  return dataUri.slice(dataUri.indexOf(',') + 1);
}

subscribeToApp((command: CompositeCommand) => {
  compositePhoto(command).then(
    (jpegBase64) => postReport({ type: 'composited', jpegBase64 }),
    () => postReport({ type: 'error' }),
  );
});
postReport({ type: 'ready' });
