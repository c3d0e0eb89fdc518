import type { Instruction } from '@nearhand/shared/instructions';
import {
  createInstructionListSource,
  type InstructionView,
} from '../../services/instructions/instructions.api';
import { useConnection } from '../offline/useConnection';
import { useDebounced } from '../useDebounced';
import { useMember } from '../useMember';
import { usePaged, type Paged } from '../usePaged';
import { useSearchMatches } from '../useSearchMatches';
import { useCatalog } from './useCatalog';

export function useInstructionSearch(
  typedQuery: string,
  view: InstructionView = 'published',
): Paged<Instruction> {
  const { orgId } = useMember();
  const query = useDebounced(typedQuery);
  const { online } = useConnection();
  const usesCatalog = view === 'published' || (view === 'active' && !online);
  const catalog = useCatalog();
  const serverList = usePaged((limit) =>
    usesCatalog ? null : createInstructionListSource(orgId, { view, query, limit }),
  );
  return useSearchMatches(usesCatalog ? catalog : serverList, query);
}
