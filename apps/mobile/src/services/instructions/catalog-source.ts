import { applyCatalogChanges, getCatalogCursor, type Instruction } from '@nearhand/shared/instructions';
import type { Source, SourceObserver } from '../source.types';

export const CATALOG_PAGE_SIZE = 200;

interface CatalogFeed {
  readCachedCatalog(): Promise<Instruction[]>;
  /** Up to `CATALOG_PAGE_SIZE` published or archived instructions after `cursor`, in sequence order. */
  createChangesSource(cursor: number): Source<Instruction[]>;
}

/** Starts from the cached catalog, pages through later changes, then keeps listening on the last page. */
export function subscribeToCatalog(feed: CatalogFeed, observer: SourceObserver<Instruction[]>): () => void {
  let isSubscribed = true;
  let unsubscribeFromPage: (() => void) | undefined;

  function subscribeToPage(catalog: Instruction[], cursor: number): void {
    unsubscribeFromPage?.();
    if (!isSubscribed) return;
    unsubscribeFromPage = feed.createChangesSource(cursor).subscribe({
      error: observer.error,
      next(changes, confirmed) {
        if (!confirmed) return observer.next([], false);
        const updatedCatalog = applyCatalogChanges(catalog, changes);
        if (changes.length < CATALOG_PAGE_SIZE) observer.next(updatedCatalog);
        else subscribeToPage(updatedCatalog, getCatalogCursor(changes));
      },
    });
  }

  feed.readCachedCatalog().then(
    (catalog) => subscribeToPage(catalog, getCatalogCursor(catalog)),
    // An unreadable cache is rebuilt from the server.
    () => subscribeToPage([], 0),
  );
  return () => {
    isSubscribed = false;
    unsubscribeFromPage?.();
  };
}
