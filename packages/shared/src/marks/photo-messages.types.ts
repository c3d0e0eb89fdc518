import type { Shape } from './shape';

/** From the app to the embedded photo compositor. `photoUri` is a `data:` URL. */
export interface CompositeCommand {
  photoUri: string;
  shapes: Shape[];
}

/** From the embedded photo compositor to the app. */
export type CompositeReport =
  { type: 'ready' } | { type: 'composited'; jpegBase64: string } | { type: 'error' };
