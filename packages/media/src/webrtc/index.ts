export { WebRtcSession } from './webrtc-session';
