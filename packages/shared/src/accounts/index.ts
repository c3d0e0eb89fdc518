export * from './accounts.operations';
export * from './accounts.schema';
export type * from './invitation.types';
export * from './recipient-list';
