import { findPageChunks, type KnowledgeItem, type Passage } from '@nearhand/shared/knowledge';
import { useMemo } from 'react';
import { createChunksSource } from '../../services/knowledge/knowledge.api';
import { useLive, type Live } from '../useLive';

export interface IndexedPassage extends Passage {
  chunkIndex: number;
  passageIndex: number;
}

/** The passages of `page`, or of the whole item when `page` is null. */
export function usePassages({ id, chunkStarts }: KnowledgeItem, page: number | null): Live<IndexedPassage[]> {
  const indexes = page === null ? [...chunkStarts.keys()] : findPageChunks(chunkStarts, page);
  const chunks = useLive(createChunksSource(id, indexes));
  return useMemo(() => {
    const data = chunks.data
      ?.flatMap(({ index: chunkIndex, passages }) =>
        passages.map((passage, passageIndex) => ({ ...passage, chunkIndex, passageIndex })),
      )
      .filter((passage) => page === null || passage.page === page)
      .sort((a, b) => a.chunkIndex - b.chunkIndex || a.passageIndex - b.passageIndex);
    return { ...chunks, data };
  }, [chunks, page]);
}
