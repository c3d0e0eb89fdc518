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
  return (
    <StagePlaceholder name={call.others[0]?.name} message={t('calls.status.connecting')}>
      <Button
        large
        tone="error"
        icon="phone-hangup"
        testID="call-end"
        label={t('calls.actions.end')}
        onPress={call.phase === 'incoming' ? declineCall : leaveCall}
      />
    </StagePlaceholder>
  );
}
