import type { Instruction } from './instruction.types';

type CatalogEntry = Pick<Instruction, 'id' | 'state' | 'catalogSequence'>;

/** The highest `catalogSequence` in `entries`. Only changes after it need to be read. */
export function getCatalogCursor(entries: readonly CatalogEntry[]): number {
  return entries.reduce((cursor, { catalogSequence }) => Math.max(cursor, catalogSequence), 0);
}

/** Applies `changes` to `catalog` and returns the published entries, most recently changed first. */
export function applyCatalogChanges<Entry extends CatalogEntry>(
  catalog: readonly Entry[],
  changes: readonly Entry[],
): Entry[] {
  const entriesById = new Map([...catalog, ...changes].map((entry) => [entry.id, entry]));
  return [...entriesById.values()]
    .filter(({ state }) => state === 'published')
    .sort((a, b) => b.catalogSequence - a.catalogSequence);
}
