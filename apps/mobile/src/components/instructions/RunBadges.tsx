import type { Run } from '@nearhand/shared/instructions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../common/Badge';

export const RUN_STATE_APPEARANCE = {
  in_progress: { tone: 'primary', icon: 'progress-clock' },
  completed: { tone: 'success', icon: 'check' },
  aborted: { tone: 'neutral', icon: 'cancel' },
} as const;

export function RunBadges({ run }: { run: Run }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Badge
        testID="run-state"
        tone={RUN_STATE_APPEARANCE[run.state].tone}
        label={t(`instructions.runState.${run.state}`)}
      />
      {run.outOfRange && <Badge tone="warning" icon="alert" label={t('instructions.record.outOfRange')} />}
    </>
  );
}
