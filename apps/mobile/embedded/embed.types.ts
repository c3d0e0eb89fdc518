/**
 * Browser code that runs outside the app's own bundle. Each folder here declares its own in `embed.ts`.
 * Sources are relative to that folder, or absolute; targets are paths on the web app's origin.
 */
export interface EmbedConfig {
  /** Workers, worklets and heavy libraries, by target. `.mjs` is built as a module, `.js` as a classic script. */
  scripts?: Record<string, string>;
  /** Models and WASM, copied as they are, by target. */
  files?: Record<string, string>;
  /** A script wrapped in one self-contained page: `assets/embedded/<folder>.html` for the phone's web view. */
  page?: string;
  /** Also serves that page at `/embedded/<folder>.html`, for a frame in the browser. */
  pageOnWeb?: boolean;
}
