export * from './diff-steps';
export * from './clauses';
export * from './draft-session';
export * from './flow-layout';
export * from './merge';
