import { stat } from 'node:fs/promises';
import { KNOWLEDGE_LIMITS, UnreadableFileError } from '@nearhand/shared/knowledge';
import { validateUpload } from '../uploads';
import { buildInputArgs, runFfmpeg, runFfprobe } from './ffmpeg';

export interface VideoFile {
  /** The arguments that make ffmpeg read this file and nothing else. */
  inputArgs: string[];
  durationSec: number;
  audioTrackCount: number;
  /** False for an H.264/AAC MP4 of at most `MAX_PLAYBACK_BYTES`, which every platform streams as it is. */
  needsTranscoding: boolean;
}

interface ProbeResult {
  streams: { codec_type: string; codec_name?: string; pix_fmt?: string; width?: number; height?: number }[];
  format: { duration?: string };
}

export const MAX_PLAYBACK_BYTES = 200 * 1024 * 1024;
const MAX_DURATION_SEC = KNOWLEDGE_LIMITS.videoMinutes * 60;
const MAX_PIXEL_COUNT = 4096 * 2304;
const TRUNCATION_MESSAGE = /ended prematurely|partial file|truncat/i;

/** Reads every packet, because a browser recording has no duration header and a truncated file has a wrong one. */
async function measureDurationSec(inputArgs: string[]): Promise<number> {
  const { stdout, stderr } = await runFfmpeg(
    inputArgs,
    ['-map', '0:V:0', '-map', '0:a?', '-c', 'copy', '-t', `${MAX_DURATION_SEC + 5}`],
    ['-progress', 'pipe:1', '-f', 'null', '-'],
  );
  const durationUs = Number([...stdout.toString().matchAll(/^out_time_us=(\d+)/gm)].at(-1)?.[1]);
  if (TRUNCATION_MESSAGE.test(stderr.toString()) || !durationUs) throw new UnreadableFileError('damaged');
  return durationUs / 1e6;
}

/** Validates the file at `path`. Throws `UnreadableFileError` for an invalid or over-limit video. */
export async function openVideo(path: string): Promise<VideoFile> {
  const signature = await validateUpload(path, 'video');
  const inputArgs = buildInputArgs(path, signature === 'webm' || signature === 'mkv' ? 'matroska' : 'mov');

  const { stdout } = await runFfprobe(inputArgs, ['-show_streams', '-show_format', '-of', 'json']);
  const { streams, format } = JSON.parse(stdout.toString()) as ProbeResult;
  const videoStream = streams.find((stream) => stream.codec_type === 'video');
  if (!videoStream) throw new UnreadableFileError('mislabelled');
  if ((videoStream.width ?? 0) * (videoStream.height ?? 0) > MAX_PIXEL_COUNT)
    throw new UnreadableFileError('tooManyPixels');

  const measuredSec = await measureDurationSec(inputArgs);
  const durationSec = Math.max(measuredSec, Number(format.duration) || 0);
  if (durationSec > MAX_DURATION_SEC + 1) throw new UnreadableFileError('tooLong');
  if (measuredSec < 0.9 * durationSec - 2) throw new UnreadableFileError('damaged');

  // An iPhone appends a spatial audio track (APAC) that ffmpeg cannot decode.
  const audioStreams = streams.filter(
    ({ codec_type, codec_name }) => codec_type === 'audio' && codec_name && !codec_name.includes('apac'),
  );
  const hasPortableVideo = videoStream.codec_name === 'h264' && /^yuvj?420p$/.test(videoStream.pix_fmt ?? '');
  const hasPortableAudio =
    audioStreams.length < 2 && audioStreams.every(({ codec_name }) => codec_name === 'aac');
  const isPortable = signature === 'mp4' && hasPortableVideo && hasPortableAudio;
  const needsTranscoding = !isPortable || (await stat(path)).size > MAX_PLAYBACK_BYTES;
  return { inputArgs, durationSec, audioTrackCount: audioStreams.length, needsTranscoding };
}
