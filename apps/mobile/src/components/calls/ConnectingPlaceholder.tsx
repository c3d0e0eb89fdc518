import type { CurrentCall } from '@nearhand/shared/reach';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCallActions } from '../../hooks/reach/useCallActions';
import { Button } from '../common/Button';
import { StagePlaceholder } from './StagePlaceholder';

/** Fills the stage while the media of `call` starts. */
export function ConnectingPlaceholder({ call }: { call: CurrentCall }): ReactNode {
  const { t } = useTranslation();
  const { declineCall, leaveCall } = useCallActions();
  // The phase can change before the next render. Each action ignores a call in the other's phase.
  const hangUp = (): Promise<unknown> => Promise.all([declineCall(), leaveCall()]);
  return (
    <StagePlaceholder name={call.others[0]?.name} message={t('calls.status.connecting')}>
      <Button
        large
        tone="error"
        icon="phone-hangup"
        testID="call-end-connecting"
        label={t('calls.actions.end')}
        onPress={hangUp}
      />
    </StagePlaceholder>
  );
}
