import type { MarkStores, RecordStore } from '@nearhand/shared/live-marks';
import {
  annotationSchema,
  frameCaptureSchema,
  MAX_CALL_ANNOTATIONS,
  MAX_CALL_BOARD_ITEMS,
  participantViewSchema,
  whiteboardItemSchema,
  type Annotation,
  type CallRecord,
  type FrameCapture,
  type ParticipantView,
  type WhiteboardItem,
} from '@nearhand/shared/marks';
import { deleteDoc, doc, setDoc } from 'firebase/firestore';
import type { ZodType } from 'zod';
import { getAppDependencies } from '../../config/dependencies';
import type { Source } from '../source.types';
import { createListSource, type Filter, type ListSpec } from '../sources';
import { showError } from '../toast';
import { createGrowingListSource } from './growing-list-source';

export type CallScope = Pick<CallRecord, 'orgId' | 'callId'>;

const MAX_PARTICIPANT_VIEWS = 20;

/** Rules cannot check every element of `points`, so documents are validated on read. Invalid ones are dropped. */
function createValidatedSource<Item>(
  schema: ZodType<Item>,
  spec: ListSpec,
  createSource: (spec: ListSpec) => Source<object[]> = createListSource,
): Source<Item[]> {
  const source = createSource(spec);
  const parsedByRecord = new WeakMap<object, Item[]>();
  function parseRecord(record: object): Item[] {
    const cached = parsedByRecord.get(record);
    if (cached) return cached;
    const result = schema.safeParse(record);
    const parsed = result.success ? [result.data] : [];
    parsedByRecord.set(record, parsed);
    return parsed;
  }
  return {
    key: source.key,
    subscribe: (observer) =>
      source.subscribe({
        next: (records, confirmed) => observer.next(records.flatMap(parseRecord), confirmed),
        error: observer.error,
      }),
  };
}

function buildScopeFilters({ orgId, callId }: CallScope): Filter[] {
  return [
    ['orgId', '==', orgId],
    ['callId', '==', callId],
  ];
}

/** Newest first. */
export function createAnnotationsSource(scope: CallScope): Source<Annotation[]> {
  return createValidatedSource(annotationSchema, {
    path: 'annotations',
    where: buildScopeFilters(scope),
    orderBy: [['createdAt', 'desc']],
    limit: MAX_CALL_ANNOTATIONS,
  });
}

function buildBoardItemsSpec(scope: CallScope): ListSpec {
  return {
    path: 'whiteboardItems',
    where: buildScopeFilters(scope),
    orderBy: [['createdAt', 'asc']],
    limit: MAX_CALL_BOARD_ITEMS,
  };
}

/** The board of a finished call, oldest first. */
export function createBoardItemsSource(scope: CallScope): Source<WhiteboardItem[]> {
  return createValidatedSource<WhiteboardItem>(whiteboardItemSchema, buildBoardItemsSpec(scope));
}

/** The board of a call in progress, oldest first. */
export function createLiveBoardItemsSource(scope: CallScope): Source<WhiteboardItem[]> {
  return createValidatedSource<WhiteboardItem>(
    whiteboardItemSchema,
    buildBoardItemsSpec(scope),
    createGrowingListSource,
  );
}

export function createViewsSource(scope: CallScope): Source<ParticipantView[]> {
  return createValidatedSource(participantViewSchema, {
    path: 'participantViews',
    where: buildScopeFilters(scope),
    limit: MAX_PARTICIPANT_VIEWS,
  });
}

/** Empty until the frame is stored. It is a query because rules deny a read of a missing document. */
export function createFrameSource(scope: CallScope, frameId: string): Source<FrameCapture[]> {
  return createValidatedSource(frameCaptureSchema, {
    path: 'frameCaptures',
    where: [...buildScopeFilters(scope), ['id', '==', frameId]],
    limit: 1,
  });
}

function createRecordStore<Item extends CallRecord>(collectionPath: string): RecordStore<Item> {
  const { db } = getAppDependencies().firebase;
  return {
    saveRecord: (item) => setDoc(doc(db, collectionPath, item.id), item),
    async deleteRecords(ids): Promise<void> {
      await Promise.all(ids.map((id) => deleteDoc(doc(db, collectionPath, id))));
    },
  };
}

export function createMarkStores(scope: CallScope): MarkStores {
  return {
    annotations: createRecordStore('annotations'),
    boardItems: createRecordStore('whiteboardItems'),
    saveView: createRecordStore('participantViews').saveRecord,
    saveFrame: createRecordStore('frameCaptures').saveRecord,
    watchFrame: (frameId, listener) =>
      createFrameSource(scope, frameId).subscribe({
        next: (frames) => frames.forEach(listener),
        error: showError,
      }),
  };
}
