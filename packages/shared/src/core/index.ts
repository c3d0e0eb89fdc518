export * from './backoff';
export * from './errors';
export * from './ids';
export * from './operation';
export * from './roles';
export * from './search-tokens';
export * from './server-time';
export * from './split-into-chunks';
export type * from './user.types';
