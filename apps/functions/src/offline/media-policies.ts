import type { MediaDirectory } from '@nearhand/shared/offline';
import { capturesMediaPolicy } from './media-policy';
import type { MediaPolicy } from './media-policy.types';

/** A directory without a policy denies all access. */
export const MEDIA_POLICIES: Partial<Record<MediaDirectory, MediaPolicy>> = {
  captures: capturesMediaPolicy,
};
