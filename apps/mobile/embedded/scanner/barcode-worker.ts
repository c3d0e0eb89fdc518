// Receives an ImageBitmap and responds with the decoded text or null.
import { prepareZXingModule } from 'zxing-wasm/reader';
import { decodeBarcode } from './decode-barcode';

// The default `locateFile` points to a CDN.
prepareZXingModule({
  overrides: { locateFile: (name: string) => `/embedded/${name}` },
  fireImmediately: true,
}).catch(reportError);

function toImageData(frame: ImageBitmap): ImageData {
  const { width, height } = frame;
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('OffscreenCanvas has no 2d context.');
  context.drawImage(frame, 0, 0);
  frame.close();
  return context.getImageData(0, 0, width, height);
}

addEventListener('message', ({ data: frame }: MessageEvent<ImageBitmap>) => {
  decodeBarcode(toImageData(frame)).then((text) => postMessage(text), reportError);
});
