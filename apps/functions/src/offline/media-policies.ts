import type { MediaDirectory } from '@nearhand/shared/offline';
import { assetsMediaPolicy } from '../assets/media-policy';
import { boardsMediaPolicy } from '../marks/media-policy';
import { knowledgeMediaPolicy } from '../knowledge/media-policy';
import { instructionsMediaPolicy } from '../instructions/media-policy';
import { capturesMediaPolicy } from './media-policy';
import type { MediaPolicy } from './media-policy.types';

/** A directory without a policy denies all access. */
export const MEDIA_POLICIES: Partial<Record<MediaDirectory, MediaPolicy>> = {
  assets: assetsMediaPolicy,
  boards: boardsMediaPolicy,
  captures: capturesMediaPolicy,
  knowledge: knowledgeMediaPolicy,
  instructions: instructionsMediaPolicy,
};
