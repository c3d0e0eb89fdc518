import type { Asset } from './asset.types';

export function getAssetStorageKeys({ photoKey, modelUrl }: Asset): string[] {
  return [photoKey, modelUrl].filter((key) => key !== null);
}
