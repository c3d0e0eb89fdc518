export { indexVideo } from './index-video';
export { extractStill, transcodeForPlayback } from './transcode';
export { openVideo } from './video-file';
