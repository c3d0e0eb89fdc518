export * from './diff-steps';
export * from './clauses';
export * from './draft-session';
export * from './describe-step';
export * from './flow-layout';
export * from './flow-paths';
export * from './merge';
