import type { Step } from '@nearhand/shared/instructions';
import {
  buildStepsKey,
  loadPublishedSteps,
  type VersionReference,
} from '../../services/instructions/steps.api';
import { createAsyncSource } from '../../services/sources';
import { useLive, type Live } from '../useLive';
import { useMember } from '../useMember';

export function usePublishedSteps(reference: VersionReference | null | undefined): Live<Step[]> {
  const member = useMember();
  return useLive(
    reference
      ? createAsyncSource(buildStepsKey(reference), () => loadPublishedSteps(member, reference))
      : null,
  );
}
