import { resolveMediaUrl } from '../../services/offline/stored-media';
import { createAsyncSource } from '../../services/sources';
import { selectUnsentEntries } from '../../store/offline/offline.slice';
import { useLive, type Live } from '../useLive';
import { useMember } from '../useMember';
import { useAppSelector } from '../useStore';

/** A URL for `storageKey`: the copy on this device if there is one, and otherwise a short-lived store URL. */
export function useMediaUrl(storageKey: string | null): Live<string> {
  const userId = useMember().id;
  // The outbox deletes its copy after the upload, so the URL is resolved again at that point.
  const isInOutbox = useAppSelector((state) =>
    selectUnsentEntries(state).some(
      (entry) => entry.kind === 'capture' && entry.capture.storageKey === storageKey,
    ),
  );
  const sourceKey = `media-url/${isInOutbox ? 'outbox' : 'store'}/${storageKey}`;
  return useLive(storageKey ? createAsyncSource(sourceKey, () => resolveMediaUrl(userId, storageKey)) : null);
}
