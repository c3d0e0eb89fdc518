import type { EmbedConfig } from '../embed.types';

export const embed: EmbedConfig = { scripts: { 'embedded/tracker.js': 'worker.ts' }, page: 'worker.ts' };
