/** `import source from './worker.ts?inline'` is that script bundled, as text, for a page that must be one file. */
declare module '*?inline' {
  const source: string;
  export default source;
}
