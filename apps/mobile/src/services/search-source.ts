import { splitSearchWords } from '@nearhand/shared/core';
import type { Source } from './source.types';
import { createListSource, fetchCount, type ListSpec, type SourceOptions } from './sources';

const MAX_COMPARED_WORD_COUNT = 4;
/** Firestore bills a count as one read per 1,000 documents. */
const MAX_COUNTED_DOCUMENTS = 1000;

async function selectSmallestList(specs: ListSpec[]): Promise<ListSpec> {
  const lists = await Promise.all(
    specs.map(async (spec) => ({ spec, count: await fetchCount({ ...spec, limit: MAX_COUNTED_DOCUMENTS }) })),
  );
  return lists.reduce((smallest, list) => (list.count < smallest.count ? list : smallest)).spec;
}

/**
 * The documents of `spec` that have the rarest word of `query` among their `searchTokens`. Firestore allows one
 * `array-contains` filter, so `useSearchMatches` checks the other words. `listOptions` apply to an empty `query`.
 */
export function createSearchSource<Doc>(
  spec: ListSpec,
  query: string,
  listOptions?: SourceOptions,
): Source<Doc[]> {
  const wordSpecs = [...new Set(splitSearchWords(query))]
    .slice(0, MAX_COMPARED_WORD_COUNT)
    .map((word): ListSpec => ({ ...spec, where: [...spec.where, ['searchTokens', 'array-contains', word]] }));
  const [firstSpec] = wordSpecs;
  if (!firstSpec) return createListSource(spec, listOptions);
  if (wordSpecs.length === 1) return createListSource(firstSpec);

  return {
    key: JSON.stringify(wordSpecs),
    subscribe(observer): () => void {
      const subscription = selectSmallestList(wordSpecs).then(
        (smallestSpec) => createListSource<Doc>(smallestSpec).subscribe(observer),
        observer.error,
      );
      return () => void subscription.then((unsubscribe) => unsubscribe?.());
    },
  };
}
