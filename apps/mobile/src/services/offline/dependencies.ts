import type { MediaStore } from '@nearhand/shared/offline';

export interface MediaStoreDependencies {
  mediaStore: MediaStore;
}
