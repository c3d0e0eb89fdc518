import type { Picture, TextBox } from './ocr.types';

/** Cuts a box out of the picture, levelled and resized, as the planes that the models take. */
export function sampleBox(picture: Picture, box: TextBox, width: number, height: number): Float32Array {
  const planes = new Float32Array(3 * width * height);
  const [cos, sin] = [Math.cos(box.angle), Math.sin(box.angle)];
  const stride = picture.width * 3;
  const byte = (index: number): number => picture.data[index] ?? 0;

  for (let row = 0; row < height; row++) {
    const down = ((row + 0.5) / height - 0.5) * box.height;
    for (let column = 0; column < width; column++) {
      const along = ((column + 0.5) / width - 0.5) * box.width;
      const x = Math.min(picture.width - 1, Math.max(0, box.x + along * cos - down * sin - 0.5));
      const y = Math.min(picture.height - 1, Math.max(0, box.y + along * sin + down * cos - 0.5));
      const rightShare = x % 1;
      const lowerShare = y % 1;
      const corner = Math.floor(y) * stride + Math.floor(x) * 3;
      for (let channel = 0; channel < 3; channel++) {
        const at = corner + channel;
        const upper = byte(at) * (1 - rightShare) + byte(at + 3) * rightShare;
        const lower = byte(at + stride) * (1 - rightShare) + byte(at + stride + 3) * rightShare;
        planes[((2 - channel) * height + row) * width + column] =
          (upper * (1 - lowerShare) + lower * lowerShare) / 127.5 - 1;
      }
    }
  }
  return planes;
}
