export type { CallContext, MarkStores, RecordStore } from './call-context';
export { CallMarks } from './call-marks';
export type { InputStream, LivePointer } from './input-stream';
export type { Scene } from './scene';
export { VideoAnnotator } from './video-annotator';
