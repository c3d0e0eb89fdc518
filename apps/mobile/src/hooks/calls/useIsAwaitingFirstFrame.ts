import { getJoinedFeeds } from '@nearhand/shared/calls';
import { useEffect, useState } from 'react';
import { useCallMedia } from './useCallMedia';

const FIRST_FRAME_TIMEOUT_MS = 1500;
const PAINT_DELAY_MS = 50;

/** True until the main feed first shows a frame, or a timeout. Secondary UI waits, so that it cannot delay the video. */
export function useIsAwaitingFirstFrame(): boolean {
  const { state, mainFeedId } = useCallMedia();
  const hasFrame = getJoinedFeeds(state).some(({ userId, frameSize }) => userId === mainFeedId && frameSize);
  const [isAwaiting, setIsAwaiting] = useState(!hasFrame);
  useEffect(() => {
    const timer = setTimeout(() => setIsAwaiting(false), hasFrame ? PAINT_DELAY_MS : FIRST_FRAME_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [hasFrame]);
  return isAwaiting;
}
