import type { Run } from '@nearhand/shared/instructions';
import { useMember } from '../useMember';
import { useRunList } from './useRunList';

/** The signed-in user's runs in progress, from this device and others, newest first. */
export function useOpenRuns(): Run[] {
  return useRunList({ technicianId: useMember().id, state: 'in_progress' }).data ?? [];
}
