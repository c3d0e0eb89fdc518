export * from './asset-sheet';
export * from './model-file';
