import type { CallRequest } from '@nearhand/shared/reach';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCallActions } from '../../hooks/reach/useCallActions';
import { useAction } from '../../hooks/useAction';
import { Button } from '../common/Button';

/** Rings the sender of `request`, with the request's subject and note. */
export function JoinRequestButton({ request, large }: { request: CallRequest; large?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { placeCall } = useCallActions();
  const join = useAction(() =>
    placeCall({
      callees: [{ id: request.fromId, name: request.fromName }],
      subject: request,
      fieldId: request.fieldId,
      request,
    }),
  );
  return (
    <Button
      testID="join-request"
      large={large}
      icon="video"
      label={t('reach.join.action')}
      busy={join.busy}
      onPress={join.run}
    />
  );
}
