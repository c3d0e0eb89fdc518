import type { FileStore } from '@nearhand/shared/offline';

export interface FileDependencies {
  files: FileStore;
}
