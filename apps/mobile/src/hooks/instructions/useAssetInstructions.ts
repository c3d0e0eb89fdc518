import { getAssetScopes, type Instruction } from '@nearhand/shared/instructions';
import type { Live } from '../useLive';
import { useCatalog } from './useCatalog';

/** The published instructions for `asset`: its own first, then its type's, then those for any asset. */
export function useAssetInstructions(
  asset: { id: string; type: string } | null | undefined,
): Live<Instruction[]> {
  const { data: instructions, ...live } = useCatalog();
  if (!asset || !instructions) return live;
  const data = getAssetScopes(asset).flatMap((scope) =>
    instructions
      .filter((instruction) => instruction.scope === scope)
      .sort((a, b) => a.title.localeCompare(b.title)),
  );
  return { ...live, data };
}
