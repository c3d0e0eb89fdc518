import type { Instruction } from '@nearhand/shared/instructions';
import { createCatalogSource } from '../../services/instructions/instructions.api';
import { useConnection } from '../offline/useConnection';
import { useLive, type Live } from '../useLive';
import { useMember } from '../useMember';

/** The prefetched published instructions while offline. Online it has no data and costs no reads. */
export function useOfflineCatalog(): Live<Instruction[]> {
  const { orgId } = useMember();
  return useLive(useConnection().online ? null : createCatalogSource(orgId));
}
