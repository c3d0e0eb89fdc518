import type { EmbedConfig } from '../embed.types';

export const SERVICE_WORKER_FILE = 'service-worker.js';

export const embed: EmbedConfig = { scripts: { [SERVICE_WORKER_FILE]: 'service-worker.ts' } };
