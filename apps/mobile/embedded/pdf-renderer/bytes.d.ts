// esbuild inlines an import with `{ type: 'bytes' }`.
declare module 'pdfjs-dist/wasm/*.wasm' {
  const bytes: Uint8Array;
  export default bytes;
}
declare module 'pdfjs-dist/standard_fonts/*.pfb' {
  const bytes: Uint8Array;
  export default bytes;
}
