import { join } from 'node:path';
import type { ChapterDetails, Passage } from '@nearhand/shared/knowledge';
import { SAMPLE_RATE } from '../speech';
import { withTemporaryDirectory } from '../uploads';
import { detectChapters } from './chapters';
import { sampleFrames } from './scenes';
import { extractAudio } from './transcode';
import { transcribeAudio } from './transcribe-audio';
import { buildTranscriptLines } from './transcript-lines';
import type { TimedText } from './transcript.types';
import type { VideoFile } from './video-file';

type ProgressListener = (fraction: number) => void;

async function transcribeVideo(video: VideoFile, onProgress: ProgressListener): Promise<TimedText[]> {
  if (video.audioTrackCount === 0) return [];
  return withTemporaryDirectory(async (directory) => {
    const audioPath = join(directory, 'audio.wav');
    await extractAudio(video, audioPath, SAMPLE_RATE);
    return buildTranscriptLines(await transcribeAudio(audioPath, onProgress));
  });
}

/** Produces the transcript (English only, one sentence per passage) and the chapters of `video`. */
export async function indexVideo(
  video: VideoFile,
  onProgress: ProgressListener = () => undefined,
): Promise<{ passages: Passage[]; chapters: ChapterDetails[] }> {
  const [transcript, frames] = await Promise.all([transcribeVideo(video, onProgress), sampleFrames(video)]);
  return {
    passages: transcript.map(({ text, startSec }) => ({ text, startSec, page: null, isHeading: false })),
    chapters: detectChapters(transcript, frames, video.durationSec),
  };
}
