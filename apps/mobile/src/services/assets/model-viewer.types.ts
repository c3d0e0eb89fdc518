/** Sent by the viewer page. `ready` means that it accepts commands. */
export type ViewerReport = 'ready' | 'loaded' | 'failed';

export type ViewerCommand =
  | { type: 'setAppearance'; backgroundColor: string; label: string }
  /** The page revokes `objectUrl`. */
  | { type: 'loadObjectUrl'; objectUrl: string }
  | { type: 'appendChunk'; base64: string }
  | { type: 'loadChunks' };
