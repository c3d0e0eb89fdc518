import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '../../hooks/offline/useConnection';
import type { Live } from '../../hooks/useLive';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { Skeleton } from './Skeleton';

const STATE_APPEARANCE = {
  error: { icon: 'alert-circle-outline', tone: 'error' },
  offline: { icon: 'cloud-off-outline', tone: 'neutral' },
} as const;

interface AsyncContentProps<Value> {
  live: Live<Value>;
  skeletonCards?: number;
  /** For one section of a screen: shows the error and offline states as a notice, not as a full page. */
  inline?: boolean;
  children: (data: NonNullable<Value>) => ReactNode;
}

/** Renders `children` with `live.data`, or else the loading, offline, error or not-found state. */
export function AsyncContent<Value>({
  live,
  skeletonCards,
  inline,
  children,
}: AsyncContentProps<Value>): ReactNode {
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

  const hasFailed = live.status === 'error';
  if (!hasFailed && live.status !== 'offline' && online) return <Skeleton cards={skeletonCards} />;

  const state = hasFailed ? 'error' : 'offline';
  const stateProps = {
    ...STATE_APPEARANCE[state],
    testID: `${state}-state`,
    title: t(`common.states.${state}Title`),
  };
  const message = hasFailed ? (live.error ?? '') : t('common.states.offlineMessage');
  const retryProps = { label: t('common.retry'), onPress: live.retry };
  if (inline)
    return (
      <Notice
        {...stateProps}
        text={message}
        action={hasFailed && <Button variant="text" {...retryProps} />}
      />
    );
  return (
    <EmptyState {...stateProps} message={message}>
      <Button variant="tonal" icon="refresh" {...retryProps} />
    </EmptyState>
  );
}
