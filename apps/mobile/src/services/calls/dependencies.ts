import type { MediaSession, MediaSessionOptions } from '@nearhand/shared/calls';
import type { ComponentType } from 'react';

export interface MediaSurfaceProps {
  /** The session's host process died. The session is unusable and must be replaced. */
  onCrash: () => void;
}

export interface MediaSessionHandle {
  session: MediaSession;
  /** Draws the session's tiles and fills its parent. On a phone it must stay mounted until the session closes. */
  Surface: ComponentType<MediaSurfaceProps>;
}

export interface CallDependencies {
  openMediaSession(options: MediaSessionOptions): Promise<MediaSessionHandle>;
}
