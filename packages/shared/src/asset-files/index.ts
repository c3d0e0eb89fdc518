export * from './asset-sheet';
export * from './label-sheets';
export * from './model-file';
