export type MediaStoreDependencies = object;
