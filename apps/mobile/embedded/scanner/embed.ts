import type { EmbedConfig } from '../embed.types';

export const embed: EmbedConfig = {
  scripts: { 'embedded/barcode-worker.js': 'barcode-worker.ts' },
  files: { 'embedded/zxing_reader.wasm': require.resolve('zxing-wasm/reader/zxing_reader.wasm') },
};
