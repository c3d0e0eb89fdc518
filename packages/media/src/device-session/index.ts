export {
  createBrowserHardware,
  type CaptureHardware,
  type ScreenCapture,
  type Torch,
} from './capture-hardware';
export { DeviceSession, type RemoteFeed, type TransportState } from './device-session';
export * from './images';
