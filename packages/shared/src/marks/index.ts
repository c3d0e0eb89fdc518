export * from './annotation';
export * from './board';
export * from './shape';
