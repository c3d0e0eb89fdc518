export * from './files';
export * from './knowledge.types';
