import { useEffect, useState } from 'react';
import { useOptionalCallMedia } from './useCallMedia';

/** The other participants who are speaking now. */
export function useSpeakerIds(): string[] {
  const session = useOptionalCallMedia()?.session;
  const [speakerIds, setSpeakerIds] = useState<string[]>([]);
  useEffect(() => {
    if (!session) return undefined;
    const unsubscribe = session.on('speakers', setSpeakerIds);
    return () => {
      unsubscribe();
      setSpeakerIds([]);
    };
  }, [session]);
  return speakerIds;
}
