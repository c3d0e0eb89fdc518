import type { SourceLocation } from './knowledge.schema';
import type { Passage } from './knowledge.types';

/** The search index stores the chunks of a term as a bit mask in one 32-bit integer. */
export const MAX_CHUNK_COUNT = 30;

const MIN_CHUNK_SIZE = 12_000;
const PASSAGE_OVERHEAD = 60;

export function buildChunkId(itemId: string, index: number): string {
  return `${itemId}_${index}`;
}

function getPassageSize({ text }: Passage): number {
  return text.length + PASSAGE_OVERHEAD;
}

/** Splits `passages` into at most `MAX_CHUNK_COUNT` chunks. Only a very long page spans two chunks. */
export function chunkPassages(passages: readonly Passage[]): Passage[][] {
  const totalSize = passages.reduce((sum, passage) => sum + getPassageSize(passage), 0);
  const targetSize = Math.max(MIN_CHUNK_SIZE, Math.ceil(totalSize / MAX_CHUNK_COUNT));
  const chunks: Passage[][] = [];
  let chunkSize = Infinity;
  passages.forEach((passage, index) => {
    const isSamePage = passage.page !== null && passage.page === passages[index - 1]?.page;
    if (chunkSize >= targetSize + (isSamePage ? MIN_CHUNK_SIZE : 0)) {
      chunks.push([]);
      chunkSize = 0;
    }
    chunks.at(-1)?.push(passage);
    chunkSize += getPassageSize(passage);
  });
  return chunks;
}

/** The indexes of the chunks that can contain passages of `page`. */
export function findPageChunks(chunkStarts: readonly SourceLocation[], page: number): number[] {
  return chunkStarts.flatMap((start, index) => {
    const lastPage = chunkStarts[index + 1]?.page ?? Infinity;
    return (start.page ?? 0) <= page && page <= lastPage ? [index] : [];
  });
}
