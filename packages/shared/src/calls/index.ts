export * from './bandwidth';
export type * from './bridge.types';
export * from './frame-worker';
export * from './media-session';
export type * from './media-session.types';
export type * from './media-state.types';
export * from './remote-control';
export * from './signalling';
export * from './stage';
