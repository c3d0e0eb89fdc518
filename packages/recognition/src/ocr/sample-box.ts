import type { RgbImage, TextBox } from './ocr.types';

/** Resamples `box` of `image` bilinearly to `width` × `height`, as the planar BGR input of the models. */
export function sampleBox(image: RgbImage, box: TextBox, width: number, height: number): Float32Array {
  const planes = new Float32Array(3 * width * height);
  const [cos, sin] = [Math.cos(box.angle), Math.sin(box.angle)];
  const stride = image.width * 3;
  const readByte = (index: number): number => image.data[index] ?? 0;

  for (let row = 0; row < height; row++) {
    const down = ((row + 0.5) / height - 0.5) * box.height;
    for (let column = 0; column < width; column++) {
      const along = ((column + 0.5) / width - 0.5) * box.width;
      const x = Math.min(image.width - 1, Math.max(0, box.x + along * cos - down * sin - 0.5));
      const y = Math.min(image.height - 1, Math.max(0, box.y + along * sin + down * cos - 0.5));
      const xFraction = x % 1;
      const yFraction = y % 1;
      const corner = Math.floor(y) * stride + Math.floor(x) * 3;
      for (let channel = 0; channel < 3; channel++) {
        const offset = corner + channel;
        const upper = readByte(offset) * (1 - xFraction) + readByte(offset + 3) * xFraction;
        const lower = readByte(offset + stride) * (1 - xFraction) + readByte(offset + stride + 3) * xFraction;
        planes[((2 - channel) * height + row) * width + column] =
          (upper * (1 - yFraction) + lower * yFraction) / 127.5 - 1;
      }
    }
  }
  return planes;
}
