import { getPresenceState, type Presence, type PresenceState } from '@nearhand/shared/reach';
import { useState } from 'react';
import { createPresenceSource } from '../../services/reach/presence.api';
import { useLive } from '../useLive';
import { useMember } from '../useMember';
import { useNow } from '../useNow';

const EXPIRY_CHECK_INTERVAL_MS = 5000;

export interface UserPresence {
  presence: PresenceState;
  lastSeen: number | null;
}

/** Presence by user ID. A user is absent from the map until their presence has loaded. */
export function usePresence(userIds: readonly string[]): Map<string, UserPresence> {
  const now = useNow(EXPIRY_CHECK_INTERVAL_MS);
  const { data: records } = useLive(createPresenceSource(useMember().orgId, userIds));
  // Retains the previous result while the subscription for changed `userIds` loads.
  const [loaded, setLoaded] = useState<{ userIds: readonly string[]; records: Presence[] }>({
    userIds: [],
    records: [],
  });
  if (records && records !== loaded.records) setLoaded({ userIds, records });

  return new Map(
    loaded.userIds.map((userId) => {
      const record = loaded.records.find(({ id }) => id === userId);
      return [userId, { presence: getPresenceState(record, now), lastSeen: record?.lastSeen ?? null }];
    }),
  );
}
