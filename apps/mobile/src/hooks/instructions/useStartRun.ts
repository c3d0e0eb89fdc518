import { startRun, type Instruction, type RunAsset } from '@nearhand/shared/instructions';
import { useNavigation } from '@react-navigation/native';
import { getServerTime } from '../../services/clock';
import { generateId } from '../../services/ids';
import { loadPublishedSteps } from '../../services/instructions/steps.api';
import { useSaveRun } from '../offline/useSaveRun';
import { useAction, type Action } from '../useAction';
import { useMember } from '../useMember';
import { useOpenRuns } from './useOpenRuns';

/** Opens the runner. The user's open run of the same instruction on the same asset is resumed. */
export function useStartRun(): Action<[instruction: Instruction, asset: RunAsset | null]> {
  const member = useMember();
  const navigation = useNavigation();
  const saveRun = useSaveRun();
  const openRuns = useOpenRuns();

  async function createRun(instruction: Instruction, asset: RunAsset | null): Promise<string> {
    const steps = await loadPublishedSteps(member, {
      instructionId: instruction.id,
      version: instruction.version,
    });
    const run = startRun({
      id: generateId(),
      instruction,
      steps,
      asset,
      technician: member,
      now: getServerTime(),
    });
    await saveRun(run);
    return run.id;
  }

  return useAction(async (instruction, asset) => {
    const openRun = openRuns.find(
      (run) => run.instructionId === instruction.id && run.assetId === (asset?.id ?? null),
    );
    navigation.navigate('Runner', { runId: openRun?.id ?? (await createRun(instruction, asset)) });
  });
}
