import type { ServerParts } from '../core/parts';

export type ReachParts = Pick<ServerParts, 'db' | 'now' | 'settings' | 'mailer' | 'enqueue' | 'push'>;
