export * from './changes';
export * from './clauses';
export * from './draft-session';
export * from './flow-layout';
export * from './merge';
