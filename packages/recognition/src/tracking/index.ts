export { MarkTracker } from './mark-tracker';
export type { GrayImage } from './pyramid';
export { createTrackerMessageHandler, type TrackerWorkerInput } from './worker-handler';
