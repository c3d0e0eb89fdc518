import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '../../hooks/offline/useConnection';
import type { Live } from '../../hooks/useLive';
import { Skeleton } from '../common/Skeleton';
import { CommandButton } from './CommandButton';
import { HeadsetMessage } from './HeadsetMessage';

interface HeadsetContentProps<Value> {
  live: Live<Value>;
  children?: (data: NonNullable<Value>) => ReactNode;
}

/** The headset counterpart of `AsyncContent`, with large text and a voice-operable retry. */
export function HeadsetContent<Value>({ live, children }: HeadsetContentProps<Value>): ReactNode {
  const { t } = useTranslation();
  const { online } = useConnection();
  if (live.data === null) {
    return (
      <HeadsetMessage
        icon="file-question-outline"
        title={t('common.states.missingTitle')}
        message={t('common.states.missingMessage')}
      />
    );
  }
  if (live.data !== undefined) return children?.(live.data);
  if (live.status === 'error') {
    return (
      <HeadsetMessage
        icon="alert-circle-outline"
        tone="error"
        title={t('common.states.errorTitle')}
        message={live.error}
      >
        <CommandButton compact label={t('handsFree.commands.tryAgain')} onPress={live.retry} />
      </HeadsetMessage>
    );
  }
  if (live.status === 'offline' || !online) {
    return (
      <HeadsetMessage
        icon="cloud-off-outline"
        title={t('common.states.offlineTitle')}
        message={t('common.states.offlineMessage')}
      />
    );
  }
  return <Skeleton cards={2} />;
}
