export * from './signed-url-store';
