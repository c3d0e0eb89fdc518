import { buildEntryId, type Capture, type OutboxEntry } from '@nearhand/shared/offline';
import dayjs from 'dayjs';
import { shallowEqual } from 'react-redux';
import { saveFile } from '../../services/offline/files';
import { exportStoredFile } from '../../services/offline/stored-media';
import {
  selectEntry,
  selectIsOutboxLoaded,
  selectOutbox,
  selectUnsentEntries,
} from '../../store/offline/offline.slice';
import { discardRejectedEntry, retryOutbox } from '../../store/offline/outbox';
import { useMember } from '../useMember';
import { useAppDispatch, useAppSelector } from '../useStore';

interface OutboxActions {
  /** Retries `entryId`, or every unsent entry if omitted. */
  retry: (entryId?: string) => Promise<void>;
  discard: (entryId: string) => Promise<void>;
  exportCapture: (capture: Capture) => Promise<void>;
  /** Exports a capture as its file and a run as JSON. */
  exportEntry: (entry: OutboxEntry) => Promise<void>;
}

export function useOutbox(): { isLoaded: boolean; unsentEntries: OutboxEntry[]; unreadableCount: number } {
  return {
    isLoaded: useAppSelector(selectIsOutboxLoaded),
    unsentEntries: useAppSelector(selectUnsentEntries),
    unreadableCount: useAppSelector((state) => selectOutbox(state).unreadableCount),
  };
}

/** `entry` is undefined for a record that is not in this device's outbox. `progress` is set while uploading. */
export function useOutboxEntry(
  kind: OutboxEntry['kind'],
  recordId: string,
): { entry?: OutboxEntry; progress?: number } {
  return useAppSelector(
    (state) => ({
      entry: selectEntry(state, kind, recordId),
      progress: selectOutbox(state).progress[buildEntryId(kind, recordId)],
    }),
    shallowEqual,
  );
}

export function useOutboxActions(): OutboxActions {
  const dispatch = useAppDispatch();
  const userId = useMember().id;

  function exportCapture({ storageKey, type, takenAt }: Capture): Promise<void> {
    return exportStoredFile(userId, storageKey, `${type}-${dayjs(takenAt).format('YYYYMMDD-HHmmss')}`);
  }

  function exportEntry(entry: OutboxEntry): Promise<void> {
    if (entry.kind === 'capture') return exportCapture(entry.capture);
    return saveFile({
      name: `${entry.id}.json`,
      mimeType: 'application/json',
      content: JSON.stringify(entry, null, 2),
    });
  }

  return {
    retry: (entryId) => dispatch(retryOutbox(entryId)),
    discard: (entryId) => dispatch(discardRejectedEntry(entryId)),
    exportCapture,
    exportEntry,
  };
}
