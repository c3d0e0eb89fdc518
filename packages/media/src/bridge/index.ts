export * from './bridged-session';
export * from './protocol';
