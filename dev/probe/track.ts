import { MarkTracker, type GrayImage } from '@nearhand/recognition/tracking';
import { isInsideImage, projectPoint } from '@nearhand/shared/marks';
import execa from 'execa';

const REFERENCE_ID = 'first-frame';
const TARGETS = [
  { x: 0.5, y: 0.5 },
  { x: 0.4, y: 0.42 },
  { x: 0.6, y: 0.6 },
].map((point, index) => ({ id: `mark-${index}`, frameId: REFERENCE_ID, point }));

const SCALE_FILTER = "scale='min(640,iw)':'min(640,ih)':force_original_aspect_ratio=decrease";
const PGM_OUTPUT = ['-fps_mode', 'passthrough', '-pix_fmt', 'gray', '-c:v', 'pgm', '-f', 'image2pipe', '-'];

/** Returns null until `buffer` starts with a complete binary PGM image. */
function parsePgm(buffer: Buffer): { image: GrayImage; byteLength: number } | null {
  const header = /^P5\n(\d+) (\d+)\n255\n/.exec(buffer.toString('latin1', 0, 24));
  if (!header) return null;
  const [width, height] = [Number(header[1]), Number(header[2])];
  const byteLength = header[0].length + width * height;
  if (buffer.length < byteLength) return null;
  return {
    image: { width, height, pixels: new Uint8Array(buffer.subarray(header[0].length, byteLength)) },
    byteLength,
  };
}

/** Yields frames as the app's worker passes them to the tracker: grayscale, at most 640 px on the longer side. */
async function* readFrames(path: string): AsyncGenerator<GrayImage> {
  const ffmpeg = execa('ffmpeg', ['-v', 'error', '-i', path, '-vf', SCALE_FILTER, ...PGM_OUTPUT], {
    buffer: false,
    stderr: 'inherit',
  });
  let buffer = Buffer.alloc(0);
  for await (const chunk of ffmpeg.stdout ?? []) {
    buffer = Buffer.concat([buffer, chunk as Buffer]);
    for (let parsed = parsePgm(buffer); parsed; parsed = parsePgm(buffer)) {
      yield parsed.image;
      buffer = buffer.subarray(parsed.byteLength);
    }
  }
  await ffmpeg;
}

export async function probeFile(path: string): Promise<unknown> {
  const tracker = new MarkTracker();
  tracker.setTargets(TARGETS);
  const frames: (number[] | null)[][] = [];
  for await (const image of readFrames(path)) {
    const poses = tracker.trackFrame(image, frames.length === 0 ? [REFERENCE_ID] : []);
    frames.push(
      TARGETS.map(({ id, point }) => {
        const position = poses[id] && projectPoint(poses[id], point);
        return position && isInsideImage(position) ? [position.x, position.y] : null;
      }),
    );
  }
  return { frames };
}
