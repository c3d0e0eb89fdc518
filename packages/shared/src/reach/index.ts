export * from './call-request';
export * from './call-state';
export * from './call-subject';
export type * from './call.types';
export * from './messages';
export * from './new-call';
export * from './presence';
