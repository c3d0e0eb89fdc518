import sharp from 'sharp';

/** Composites `svg` over `image` and returns a JPEG. `svg` must not be larger than `image`. */
export function overlaySvg(image: Uint8Array, svg: string): Promise<Uint8Array> {
  return sharp(image)
    .composite([{ input: Buffer.from(svg) }])
    .jpeg()
    .toBuffer();
}

/** `image` is a path or the encoded bytes. The result is upright and never enlarged. */
export function resizeToJpeg(image: string | Uint8Array, maxSidePixels: number): Promise<Uint8Array> {
  return sharp(image)
    .autoOrient()
    .resize(maxSidePixels, maxSidePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
}
