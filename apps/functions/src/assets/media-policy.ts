import { isEditor } from '@nearhand/shared/core';
import type { MediaPolicy } from '../offline/media-policy.types';

export const assetsMediaPolicy: MediaPolicy = {
  canRead: () => true,
  canWrite: (caller) => isEditor(caller.role),
};
