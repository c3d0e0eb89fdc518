import type { ServerDependencies } from '../core/dependencies';

export type ReachContext = Pick<
  ServerDependencies,
  'db' | 'now' | 'settings' | 'mailer' | 'enqueueTask' | 'sendPush'
>;
