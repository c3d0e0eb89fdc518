import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '../../hooks/offline/useConnection';
import type { Live } from '../../hooks/useLive';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

interface AsyncContentProps<Value> {
  live: Live<Value>;
  skeletonCards?: number;
  children: (data: NonNullable<Value>) => ReactNode;
}

/** Renders `children` with `live.data`, or else the loading, offline, error or not-found state. */
export function AsyncContent<Value>({ live, skeletonCards, children }: AsyncContentProps<Value>): ReactNode {
  const { t } = useTranslation();
  const { online } = useConnection();
  if (live.data === null) {
    return (
      <EmptyState
        testID="missing-state"
        icon="file-question-outline"
        tone="neutral"
        title={t('common.states.missingTitle')}
        message={t('common.states.missingMessage')}
      />
    );
  }
  if (live.data !== undefined) return children(live.data);

  const retry = <Button variant="tonal" icon="refresh" label={t('common.retry')} onPress={live.retry} />;
  if (live.status === 'error') {
    return (
      <EmptyState
        testID="error-state"
        icon="alert-circle-outline"
        tone="error"
        title={t('common.states.errorTitle')}
        message={live.error ?? ''}
      >
        {retry}
      </EmptyState>
    );
  }
  if (live.status === 'offline' || !online) {
    return (
      <EmptyState
        testID="offline-state"
        icon="cloud-off-outline"
        tone="neutral"
        title={t('common.states.offlineTitle')}
        message={t('common.states.offlineMessage')}
      >
        {retry}
      </EmptyState>
    );
  }
  return <Skeleton cards={skeletonCards} />;
}
