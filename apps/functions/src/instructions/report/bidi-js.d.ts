declare module 'bidi-js' {
  interface Bidi {
    getEmbeddingLevels(text: string, direction?: 'ltr' | 'rtl'): { levels: Uint8Array };
    getMirroredCharacter(character: string): string | null;
    getReorderedIndices(text: string, embeddingLevels: { levels: Uint8Array }): number[];
  }
  export default function createBidi(): Bidi;
}
