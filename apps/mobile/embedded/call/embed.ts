import type { EmbedConfig } from '../embed.types';

export const embed: EmbedConfig = { page: './page.ts' };
