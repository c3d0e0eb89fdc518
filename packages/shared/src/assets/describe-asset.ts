import type { AssetFields } from './asset.types';

/** "PMP-014 · Pump · North plant" */
export function describeAsset({ tag, type, site }: Pick<AssetFields, 'tag' | 'type' | 'site'>): string {
  return [tag, type, site].filter(Boolean).join(' · ');
}
