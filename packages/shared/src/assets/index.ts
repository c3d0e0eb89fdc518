export * from './asset.schema';
export * from './asset.types';
export * from './readings';
export * from './search';
export * from './tags';
export * from './units';
