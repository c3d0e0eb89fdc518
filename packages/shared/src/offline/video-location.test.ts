import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { findLocationPatches } from './video-location';

const LOCATION = '+48.8577+002.2950/';
const directory = mkdtempSync(join(tmpdir(), 'nearhand-video-'));
afterAll(() => rmSync(directory, { recursive: true }));

function runFfmpeg(...options: string[]) {
  return execFileSync('ffmpeg', ['-v', 'error', '-y', ...options], { encoding: 'utf8' });
}

async function eraseLocation(video: Uint8Array) {
  const result = new Uint8Array(video);
  const patches = await findLocationPatches(
    async (offset, length) => result.slice(offset, offset + length),
    video.length,
  );
  for (const { offset, bytes } of patches) result.set(bytes, offset);
  return result;
}

describe.each([
  { fileName: 'udta.mp4', options: ['-c:v', 'mpeg4'] },
  { fileName: 'udta.mov', options: ['-c:v', 'mpeg4'] },
  { fileName: 'metadata-keys.mov', options: ['-c:v', 'mpeg4', '-movflags', 'use_metadata_tags+faststart'] },
  { fileName: 'fragmented.mp4', options: ['-c:v', 'mpeg4', '-movflags', 'frag_keyframe+empty_moov'] },
  { fileName: 'tags.webm', options: ['-c:v', 'libvpx'] },
])('$fileName', ({ fileName, options }) => {
  const originalPath = join(directory, fileName);
  const erasedPath = join(directory, `erased-${fileName}`);

  beforeAll(async () => {
    runFfmpeg(
      '-f',
      'lavfi',
      '-i',
      'testsrc=size=64x48:rate=5:duration=1',
      '-metadata',
      `location=${LOCATION}`,
      ...options,
      originalPath,
    );
    writeFileSync(erasedPath, await eraseLocation(readFileSync(originalPath)));
  }, 60_000);

  test('loses its location', () => {
    expect(runFfmpeg('-i', originalPath, '-f', 'ffmetadata', '-')).toContain('48.857');
    expect(runFfmpeg('-i', erasedPath, '-f', 'ffmetadata', '-')).not.toContain('48.857');
    expect(readFileSync(erasedPath).includes('48.857')).toBe(false);
  });

  test('keeps its frames', () => {
    expect(runFfmpeg('-i', erasedPath, '-f', 'md5', '-')).toBe(
      runFfmpeg('-i', originalPath, '-f', 'md5', '-'),
    );
  });

  test('is patched in bounds or reported as unreadable when corrupted', async () => {
    const original = readFileSync(originalPath);
    const offsets = fc.nat(original.length - 1);
    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.tuple(offsets, fc.nat(255))),
        fc.option(offsets),
        async (mutations, length) => {
          const video = new Uint8Array(original);
          for (const [offset, byte] of mutations) video[offset] = byte;
          const outcome = await eraseLocation(video.slice(0, length ?? video.length)).then(
            () => 'patched',
            (error: Error) => error.message,
          );
          expect(['patched', 'offline.errors.unreadableVideo']).toContain(outcome);
        },
      ),
      { seed: 1, numRuns: 200 },
    );
  });
});
