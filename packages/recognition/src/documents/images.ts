import sharp from 'sharp';

/** Composites `svg` over `image` and returns a JPEG. `svg` must not be larger than `image`. */
export function overlaySvg(image: Uint8Array, svg: string): Promise<Uint8Array> {
  return sharp(image)
    .composite([{ input: Buffer.from(svg) }])
    .jpeg()
    .toBuffer();
}
