import { runFfmpeg } from './ffmpeg';
import type { VideoFile } from './video-file';

/** Downscaled RGB frames, sampled at `FRAMES_PER_SEC`. */
export type FrameSamples = readonly Uint8Array[];

export const FRAMES_PER_SEC = 2;
const FRAME_WIDTH = 16;
const FRAME_HEIGHT = 12;
const FRAME_BYTES = FRAME_WIDTH * FRAME_HEIGHT * 3;
/** Thresholds on the mean absolute pixel difference, from 0 to 255. */
const CUT_THRESHOLD = 14;
const VIEW_CHANGE_THRESHOLD = 16;

export async function sampleFrames(video: VideoFile): Promise<FrameSamples> {
  const filter = `fps=${FRAMES_PER_SEC}:start_time=0,scale=${FRAME_WIDTH}:${FRAME_HEIGHT}:flags=area`;
  const { stdout } = await runFfmpeg(
    ['-skip_loop_filter', 'all'],
    video.inputArgs,
    ['-map', '0:V:0', '-t', `${video.durationSec}`, '-vf', filter],
    ['-pix_fmt', 'rgb24', '-f', 'rawvideo', '-'],
  );
  return Array.from({ length: Math.floor(stdout.length / FRAME_BYTES) }, (_, index) =>
    stdout.subarray(index * FRAME_BYTES, (index + 1) * FRAME_BYTES),
  );
}

function computeMeanDifference(a: ArrayLike<number>, b: ArrayLike<number>): number {
  let sum = 0;
  for (let index = 0; index < a.length; index++) sum += Math.abs((a[index] ?? 0) - (b[index] ?? 0));
  return sum / a.length;
}

/** The times of hard cuts. Camera motion changes every frame, so a cut must also exceed the neighbouring differences. */
export function detectCuts(frames: FrameSamples): number[] {
  const differences = frames.map((frame, index) => computeMeanDifference(frame, frames[index - 1] ?? frame));
  return differences.flatMap((difference, index) => {
    const neighbours = [
      ...differences.slice(Math.max(0, index - 3), index),
      ...differences.slice(index + 1, index + 4),
    ];
    return difference > Math.max(CUT_THRESHOLD, 1.8 * Math.max(...neighbours))
      ? [index / FRAMES_PER_SEC]
      : [];
  });
}

function addFrame(sums: Float64Array, frame: Uint8Array): void {
  for (let index = 0; index < frame.length; index++) sums[index] = (sums[index] ?? 0) + (frame[index] ?? 0);
}

/** The index at which the mean frame before differs most from the mean frame after, or null below the threshold. */
function findChangePoint(frames: FrameSamples, minFrameCount: number): number | null {
  const totalSums = new Float64Array(frames[0]?.length ?? 0);
  const leftSums = new Float64Array(totalSums.length);
  for (const frame of frames) addFrame(totalSums, frame);

  let bestIndex: number | null = null;
  let bestScore = 0;
  for (const [index, frame] of frames.entries()) {
    addFrame(leftSums, frame);
    const leftCount = index + 1;
    const rightCount = frames.length - leftCount;
    if (Math.min(leftCount, rightCount) < minFrameCount) continue;
    const leftMean = leftSums.map((sum) => sum / leftCount);
    const rightMean = totalSums.map((sum, offset) => (sum - (leftSums[offset] ?? 0)) / rightCount);
    const difference = computeMeanDifference(leftMean, rightMean);
    const score = difference * Math.sqrt(leftCount * rightCount);
    if (difference > VIEW_CHANGE_THRESHOLD && score > bestScore) {
      bestIndex = leftCount;
      bestScore = score;
    }
  }
  return bestIndex;
}

/** The times between `startSec` and `endSec` at which the view changes, by a cut or a pan (binary segmentation). */
export function detectViewChanges(
  frames: FrameSamples,
  startSec: number,
  endSec: number,
  minSegmentSec: number,
): number[] {
  const startIndex = Math.ceil(startSec * FRAMES_PER_SEC);
  const segment = frames.slice(startIndex, Math.floor(endSec * FRAMES_PER_SEC));
  const changeIndex = findChangePoint(segment, minSegmentSec * FRAMES_PER_SEC);
  if (changeIndex === null) return [];
  const changeSec = (startIndex + changeIndex) / FRAMES_PER_SEC;
  return [
    ...detectViewChanges(frames, startSec, changeSec, minSegmentSec),
    changeSec,
    ...detectViewChanges(frames, changeSec, endSec, minSegmentSec),
  ];
}
