export type CallDependencies = object;
