import type { Instruction } from '@nearhand/shared/instructions';
import { createCatalogSource } from '../../services/instructions/instructions.api';
import { useLive, type Live } from '../useLive';
import { useMember } from '../useMember';

/** Every published instruction. It shares the prefetcher's subscription, so it costs no reads and works offline. */
export function useCatalog(): Live<Instruction[]> {
  return useLive(createCatalogSource(useMember()));
}
