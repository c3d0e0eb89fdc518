import { mergeRunLists, type Run, type RunFilter } from '@nearhand/shared/instructions';
import { createRunListSource } from '../../services/instructions/runs.api';
import { useLocalRuns } from '../offline/useLocalRuns';
import { useMember } from '../useMember';
import { usePaged, type Paged } from '../usePaged';

/** The server's runs that match `filter`, overlaid with this device's unsent changes. */
export function useRunList(filter: RunFilter, pageSize?: number): Paged<Run> {
  const { orgId } = useMember();
  const list = usePaged((limit) => createRunListSource(orgId, filter, limit), pageSize);
  const runs = mergeRunLists(list.data ?? [], useLocalRuns(), filter);
  return list.data || runs.length > 0 ? { ...list, data: runs } : list;
}
