import type { Instruction } from '@nearhand/shared/instructions';
import { expect, it } from 'vitest';
import { CATALOG_PAGE_SIZE, subscribeToCatalog } from './catalog-source';

function buildInstructions(count: number): Instruction[] {
  return Array.from(
    { length: count },
    (_, index) => ({ id: `i${index}`, state: 'published', catalogSequence: index + 1 }) as Instruction,
  );
}

async function syncCatalog(cached: Instruction[], stored: Instruction[]) {
  let readCount = 0;
  const catalog = await new Promise<Instruction[]>((resolve, reject) =>
    subscribeToCatalog(
      {
        readCachedCatalog: async () => cached,
        createChangesSource: (cursor) => ({
          key: String(cursor),
          subscribe(observer) {
            const page = stored
              .filter(({ catalogSequence }) => catalogSequence > cursor)
              .slice(0, CATALOG_PAGE_SIZE);
            readCount += page.length;
            queueMicrotask(() => observer.next(page, true));
            return () => undefined;
          },
        }),
      },
      { next: resolve, error: reject },
    ),
  );
  return { catalog, readCount };
}

it('emits a catalog only after every page is read', async () => {
  expect((await syncCatalog([], buildInstructions(601))).catalog).toHaveLength(601);
});

it('reads only the instructions that changed after the cached catalog', async () => {
  expect((await syncCatalog(buildInstructions(600), buildInstructions(601))).readCount).toBe(1);
});

it('drops a cached instruction that has been archived', async () => {
  const [first, second] = buildInstructions(2) as [Instruction, Instruction];
  const { catalog } = await syncCatalog(
    [first, second],
    [second, { ...first, state: 'archived', catalogSequence: 3 }],
  );
  expect(catalog).toEqual([second]);
});
