export type * from './capture.types';
export * from './file-types';
export type * from './media-store.types';
export * from './media.operations';
export * from './storage-key';
