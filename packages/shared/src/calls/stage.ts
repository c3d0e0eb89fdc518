import type { Tile } from './media-session.types';
import type { Feed, Rect, Size } from './media-state.types';

/** Video is cropped to fill the stage only if this fraction stays visible, since a mark may be anywhere on it. */
const MIN_VISIBLE_FRACTION = 0.85;
export const THUMBNAIL_GAP = 12;

export interface StageLayout {
  fit: 'cover' | 'contain';
  /** The main feed is first. */
  tiles: Tile[];
}

export interface StageFrame extends Size {
  /** The y offset of the first thumbnail. Null shows only the main feed. */
  thumbnailsTop: number | null;
  direction: 'ltr' | 'rtl';
}

/**
 * Selects the large feed: `pinnedId`, else a shared screen, else `fieldId`, else any feed with video.
 * Without `pinnedId` every device selects the same feed, so all participants draw on the same video.
 */
export function selectMainFeedId(feeds: readonly Feed[], fieldId: string, pinnedId: string | null): string {
  const videoFeeds = feeds
    .filter(({ video }) => video !== 'off')
    .sort((a, b) => (a.userId < b.userId ? -1 : 1));
  const fieldFeed = feeds.find(({ userId }) => userId === fieldId);
  const mainFeed =
    feeds.find(({ userId }) => userId === pinnedId) ??
    videoFeeds.find(({ video }) => video === 'screen') ??
    (fieldFeed?.video === 'off' ? videoFeeds[0] : fieldFeed);
  return mainFeed?.userId ?? fieldId;
}

export function computeStageLayout(
  frame: StageFrame,
  feeds: readonly Feed[],
  mainFeedId: string,
  selfId: string,
): StageLayout {
  const mainFeed = feeds.find(({ userId }) => userId === mainFeedId);
  const videoSize = mainFeed?.frameSize ?? frame;
  const scales = [frame.width / videoSize.width, frame.height / videoSize.height];
  const [containScale, coverScale] = [Math.min(...scales), Math.max(...scales)];
  const mayCrop = mainFeed?.video !== 'screen' && containScale / coverScale >= MIN_VISIBLE_FRACTION;
  const fit = mayCrop || frame.thumbnailsTop === null ? 'cover' : 'contain';
  const scale = fit === 'cover' ? coverScale : containScale;
  const [width, height] = [videoSize.width * scale, videoSize.height * scale];
  // Never mirrored, so that a nameplate reads the right way round on every screen.
  const mainRect = { x: (frame.width - width) / 2, y: (frame.height - height) / 2, width, height };

  const { thumbnailsTop } = frame;
  const others = thumbnailsTop === null ? [] : feeds.filter((feed) => feed !== mainFeed);
  const thumbnails = others.map(({ userId, video, facing }, index) => ({
    ...computeThumbnailRect(frame, thumbnailsTop ?? 0, index),
    userId,
    mirrored: userId === selfId && video === 'camera' && facing === 'user',
    radius: 12,
  }));
  return { fit, tiles: [{ ...mainRect, userId: mainFeedId, mirrored: false, radius: 0 }, ...thumbnails] };
}

function computeThumbnailRect(frame: StageFrame, top: number, index: number): Rect {
  const isLarge = frame.width >= 600 && frame.height >= 480;
  const { width, height } = isLarge ? { width: 160, height: 104 } : { width: 80, height: 100 };
  const x = frame.direction === 'rtl' ? THUMBNAIL_GAP : frame.width - THUMBNAIL_GAP - width;
  return { x, y: top + index * (height + THUMBNAIL_GAP), width, height };
}
