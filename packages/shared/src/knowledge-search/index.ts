export * from './index-entry';
export * from './ranking';
export * from './snippets';
export * from './terms';
