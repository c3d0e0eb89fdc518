/**
 * Browser code built outside the Metro bundle. Each subdirectory declares its outputs in `embed.ts`.
 * Source paths are absolute or relative to that directory. Target paths are relative to the web root.
 */
export interface EmbedConfig {
  /** Workers, worklets and heavy libraries, by target. `.mjs` is built as a module, `.js` as a classic script. */
  scripts?: Record<string, string>;
  /** Models and WASM, copied as they are, by target. */
  files?: Record<string, string>;
  /** Files whose content is computed at build time, by target. */
  generatedFiles?: Record<string, () => Promise<Uint8Array>>;
  /** A script inlined into `assets/embedded/<directory>.html`, for a native WebView. */
  page?: string;
  /** Also serves `page` at `/embedded/<directory>.html`, for an iframe on the web. */
  pageOnWeb?: boolean;
}
