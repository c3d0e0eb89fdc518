export * from './label-sheets';
export * from './label-stocks';
