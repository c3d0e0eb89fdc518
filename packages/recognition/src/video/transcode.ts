import { runFfmpeg } from './ffmpeg';
import { MAX_PLAYBACK_BYTES, type VideoFile } from './video-file';

const MAX_BIT_RATE = 2_500_000;
const LONG_VIDEO_SEC = 900;

function buildScaleFilter(maxSidePixels: number): string {
  return `scale='min(${maxSidePixels},iw)':'min(${maxSidePixels},ih)':force_original_aspect_ratio=decrease:force_divisible_by=2`;
}

/** Mixes all audio tracks, since each speaker may have one, and pads gaps so that timestamps match the video. */
function buildAudioMixArgs({ audioTrackCount }: VideoFile): string[] {
  if (audioTrackCount === 0) return [];
  const labels = Array.from({ length: audioTrackCount }, (_, index) => `[track${index}]`);
  const filters = [
    ...labels.map((label, index) => `[0:a:${index}]aresample=async=1:first_pts=0${label}`),
    `${labels.join('')}amix=inputs=${audioTrackCount}:normalize=0[mix]`,
  ];
  return ['-filter_complex', filters.join(';'), '-map', '[mix]'];
}

/** Writes the mixed audio as a mono WAV file. */
export async function extractAudio(video: VideoFile, outputPath: string, sampleRate: number): Promise<void> {
  await runFfmpeg(video.inputArgs, buildAudioMixArgs(video), [
    ...['-t', `${video.durationSec + 1}`, '-ac', '1', '-ar', `${sampleRate}`],
    ...['-f', 'wav', `file:${outputPath}`],
  ]);
}

/** Writes an indexed H.264/AAC MP4, which iOS can play and every player can seek in. */
export async function transcodeForPlayback(video: VideoFile, outputPath: string): Promise<void> {
  const bitRate = Math.round(Math.min(MAX_BIT_RATE, (8 * MAX_PLAYBACK_BYTES) / video.durationSec));
  const scaleFilter = buildScaleFilter(video.durationSec > LONG_VIDEO_SEC ? 960 : 1280);
  await runFfmpeg(
    video.inputArgs,
    ['-map', '0:V:0', '-vf', scaleFilter, '-fpsmax', '30', '-pix_fmt', 'yuv420p'],
    ['-c:v', 'libx264', '-preset', 'superfast', '-crf', '26', '-g', '60'],
    ['-maxrate', `${bitRate}`, '-bufsize', `${2 * bitRate}`],
    buildAudioMixArgs(video),
    ['-c:a', 'aac', '-ac', '1', '-b:a', '64k'],
    ['-map_metadata', '-1', '-movflags', '+faststart', '-f', 'mp4', `file:${outputPath}`],
  );
}

/** A JPEG of the frame at `timeSec`, or null when the video stream ends before that time. */
export async function extractStill(
  video: VideoFile,
  timeSec: number,
  maxSidePixels: number,
): Promise<Uint8Array | null> {
  const seekSec = Math.max(0, Math.min(timeSec, video.durationSec - 0.5));
  const { stdout } = await runFfmpeg(
    ['-ss', seekSec.toFixed(2)],
    video.inputArgs,
    ['-map', '0:V:0', '-frames:v', '1', '-vf', buildScaleFilter(maxSidePixels)],
    ['-pix_fmt', 'yuvj420p', '-q:v', '4', '-f', 'mjpeg', '-'],
  );
  return stdout.length > 0 ? stdout : null;
}
