import { toRecord } from '@nearhand/shared/core';
import {
  collection,
  doc,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  where,
  type DocumentSnapshot,
  type OrderByDirection,
  type Query,
  type WhereFilterOp,
} from 'firebase/firestore';
import { getAppDependencies } from '../config/dependencies';
import type { Source } from './source.types';

export const PAGE_SIZE = 25;

export type Filter = [field: string, operator: WhereFilterOp, value: unknown];

export interface ListSpec {
  path: string;
  where: Filter[];
  orderBy?: [field: string, direction: OrderByDirection][];
  /** Required, so that read cost does not depend on the size of the collection. */
  limit: number;
}

export type SourceOptions = Pick<Source<unknown>, 'persist'>;

export function readRecord<Doc>(snapshot: DocumentSnapshot): Doc {
  return toRecord(snapshot.id, snapshot.data({ serverTimestamps: 'estimate' }));
}

export function buildQuery(spec: ListSpec): Query {
  return query(
    collection(getAppDependencies().firebase.db, spec.path),
    ...spec.where.map((filter) => where(...filter)),
    ...(spec.orderBy ?? []).map((order) => orderBy(...order)),
    limit(spec.limit),
  );
}

/** Emits null when the document does not exist. */
export function createDocumentSource<Doc>(path: string, options?: SourceOptions): Source<Doc | null> {
  return {
    key: path,
    ...options,
    subscribe(observer): () => void {
      let confirmed = false;
      const handleSnapshot = (snapshot: DocumentSnapshot): void => {
        confirmed ||= !snapshot.metadata.fromCache;
        observer.next(snapshot.exists() ? readRecord<Doc>(snapshot) : null, confirmed);
      };
      return onSnapshot(
        doc(getAppDependencies().firebase.db, path),
        { includeMetadataChanges: true },
        handleSnapshot,
        observer.error,
      );
    },
  };
}

export function createListSource<Doc>(spec: ListSpec, options?: SourceOptions): Source<Doc[]> {
  return {
    key: JSON.stringify(spec),
    ...options,
    subscribe(observer): () => void {
      let confirmed = false;
      // Unchanged documents keep their object identity, so memoized rows do not re-render.
      const records: Doc[] = [];
      return onSnapshot(
        buildQuery(spec),
        { includeMetadataChanges: true },
        (snapshot) => {
          const changes = snapshot.docChanges();
          if (confirmed && changes.length === 0) return;
          for (const { oldIndex, newIndex, doc: changed } of changes) {
            if (oldIndex >= 0) records.splice(oldIndex, 1);
            if (newIndex >= 0) records.splice(newIndex, 0, readRecord<Doc>(changed));
          }
          confirmed ||= !snapshot.metadata.fromCache;
          observer.next([...records], confirmed);
        },
        observer.error,
      );
    },
  };
}

/** A source that calls `load` once per subscription. */
export function createAsyncSource<Value>(
  key: string,
  load: () => Promise<Value>,
  options?: SourceOptions,
): Source<Value> {
  return {
    key,
    ...options,
    subscribe(observer): () => void {
      let subscribed = true;
      load().then(
        (value) => subscribed && observer.next(value),
        (error: unknown) => subscribed && observer.error(error),
      );
      return () => {
        subscribed = false;
      };
    },
  };
}

export async function fetchDocument<Doc>(path: string): Promise<Doc | null> {
  const snapshot = await getDocFromServer(doc(getAppDependencies().firebase.db, path));
  return snapshot.exists() ? readRecord<Doc>(snapshot) : null;
}

export async function fetchCount(spec: ListSpec): Promise<number> {
  return (await getCountFromServer(buildQuery(spec))).data().count;
}

export async function fetchList<Doc>(spec: ListSpec): Promise<Doc[]> {
  return (await getDocsFromServer(buildQuery(spec))).docs.map((snapshot) => readRecord<Doc>(snapshot));
}
