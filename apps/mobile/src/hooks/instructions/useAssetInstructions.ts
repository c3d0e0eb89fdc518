import { getAssetScopes, type Instruction } from '@nearhand/shared/instructions';
import { createAssetInstructionsSource } from '../../services/instructions/instructions.api';
import { useLive, type Live } from '../useLive';
import { useMember } from '../useMember';
import { useOfflineCatalog } from './useOfflineCatalog';

/** The published instructions for `asset`: its own first, then its type's, then those for any asset. */
export function useAssetInstructions(
  asset: { id: string; type: string } | null | undefined,
): Live<Instruction[]> {
  const { orgId } = useMember();
  const serverList = useLive(asset ? createAssetInstructionsSource(orgId, asset) : null);
  const catalog = useOfflineCatalog();
  const list = catalog.data ? catalog : serverList;
  if (!asset || !list.data) return serverList;

  const byTitle = [...list.data].sort((a, b) => a.title.localeCompare(b.title));
  return {
    ...list,
    data: getAssetScopes(asset).flatMap((scope) =>
      byTitle.filter((instruction) => instruction.scope === scope),
    ),
  };
}
