import type { CaptureHardware } from '@nearhand/media/device-session';
import { createDomSurface } from '../src/components/calls/dom-surface.web';
import type { CallDependencies } from '../src/services/calls/dependencies';

/** `hardware` overrides the browser's own capture features. */
export function createCallDependencies(hardware?: Partial<CaptureHardware>): CallDependencies {
  return {
    async openMediaSession(options) {
      const { WebRtcSession } = await import('@nearhand/media/webrtc');
      const session = new WebRtcSession(options, hardware);
      return { session, Surface: createDomSurface(session.element) };
    },
  };
}
