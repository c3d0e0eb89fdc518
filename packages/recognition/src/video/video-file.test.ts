import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { indexVideo, openVideo, transcodeForPlayback } from '.';
import { runFfmpeg } from './ffmpeg';

/** Five seconds of red, then seven of blue, without audio. */
const TWO_SCENES = [
  '-filter_complex',
  'color=red:s=64x48:r=5:d=5[a];color=blue:s=64x48:r=5:d=7[b];[a][b]concat',
];

let directory: string;
const getPath = (fileName: string) => join(directory, fileName);

async function openContent(content: Uint8Array | string) {
  await writeFile(getPath('upload'), content);
  return openVideo(getPath('upload'));
}

beforeAll(async () => {
  directory = await mkdtemp(join(tmpdir(), 'nearhand-test-'));
  await runFfmpeg(TWO_SCENES, ['-pix_fmt', 'yuv420p', '-movflags', '+faststart', getPath('video.mp4')]);
  await runFfmpeg(TWO_SCENES, [getPath('video.mov')]);
  // Like MediaRecorder, live mode writes neither a duration nor an index.
  await runFfmpeg(TWO_SCENES, ['-c:v', 'libvpx', '-live', '1', getPath('video.webm')]);
});
afterAll(() => rm(directory, { recursive: true }));

test.each(['video.mp4', 'video.mov', 'video.webm'])('the duration of %s is measured', async (fileName) => {
  expect((await openVideo(getPath(fileName))).durationSec).toBeCloseTo(12, 0);
});

test('a silent video gets a chapter per scene', async () => {
  const { chapters } = await indexVideo(await openVideo(getPath('video.webm')));
  expect(chapters.map(({ startSec }) => startSec)).toEqual([0, 5]);
});

test('a browser recording is transcoded into a portable MP4', async () => {
  await transcodeForPlayback(await openVideo(getPath('video.webm')), getPath('playback.mp4'));
  expect((await openVideo(getPath('playback.mp4'))).needsTranscoding).toBe(false);
});

test.each(['video.mp4', 'video.mov', 'video.webm'])('a truncated %s fails as damaged', async (fileName) => {
  const bytes = await readFile(getPath(fileName));
  await expect(openContent(bytes.subarray(0, Math.floor(0.85 * bytes.length)))).rejects.toMatchObject({
    reason: 'damaged',
  });
});

test('a concat playlist that names another file fails as mislabelled', async () => {
  await expect(openContent('ffconcat version 1.0\nfile video.mp4\n')).rejects.toMatchObject({
    reason: 'mislabelled',
  });
});

test('a video of 50 minutes fails as too long', async () => {
  await runFfmpeg([
    '-f',
    'lavfi',
    '-i',
    'color=s=16x16:r=1:d=3000',
    '-preset',
    'ultrafast',
    getPath('long.mp4'),
  ]);
  await expect(openVideo(getPath('long.mp4'))).rejects.toMatchObject({ reason: 'tooLong' });
});
