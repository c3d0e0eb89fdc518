import { findTagCandidates } from '@nearhand/recognition/procedures';
import { toTagKey, type AssetRef } from '@nearhand/shared/assets';
import { KNOWLEDGE_LIMITS, type ExtractedField, type Passage } from '@nearhand/shared/knowledge';
import type { Firestore } from 'firebase-admin/firestore';
import { findAssetsByTags } from '../../assets/asset-documents';
import { toAssetLink } from '../asset-links';

const MAX_CANDIDATE_COUNT = 500;

interface AssetMention {
  asset: AssetRef;
  /** The tag as the source spells it, with its location. */
  field: ExtractedField;
}

/** OCR and speech lose hyphens, so "PMP 014" and "PMP014" are also looked up as "PMP-014". */
function listTagKeys({ value }: ExtractedField): string[] {
  return [value, value.replace(/^([A-Z]+) ?(?=\d)/i, '$1-')].map(toTagKey);
}

/** The assets of `orgId` whose tags occur in `passages`, the most frequent first. */
export async function findMentionedAssets(
  db: Firestore,
  orgId: string,
  passages: readonly Passage[],
): Promise<AssetMention[]> {
  const candidates = findTagCandidates(passages).slice(0, MAX_CANDIDATE_COUNT);
  const assets = await findAssetsByTags(db, orgId, candidates.flatMap(listTagKeys));
  return assets.slice(0, KNOWLEDGE_LIMITS.assetCount).flatMap((asset) => {
    const field = candidates.find((candidate) => listTagKeys(candidate).includes(toTagKey(asset.tag)));
    return field ? [{ asset: toAssetLink(asset), field }] : [];
  });
}
