import { translateMessage } from '@nearhand/shared/i18n';
import { useRoute } from '@react-navigation/native';
import { createElement, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { Skeleton } from '../components/common/Skeleton';
import { ErrorBoundary } from '../components/shell/ErrorBoundary';
import { useMember } from '../hooks/useMember';
import { ROUTES } from './all-routes';
import type { ScreenName } from './params.types';
import type { ScreenLoader } from './route.types';
import { getLoadedScreen, loadScreen } from './screen-cache';
import { isTab } from './tabs';
import { useHandsFreeScreen } from './useHandsFreeScreen';

/** Avoids `React.lazy`, which shows its fallback for at least 300 ms and caches a failed import. */
function LazyScreen({ load, fallback }: { load: ScreenLoader; fallback: ReactNode }): ReactNode {
  const [outcome, setOutcome] = useState<{ error?: unknown }>({});
  const screen = getLoadedScreen(load);
  const isLoaded = screen !== undefined;
  useEffect(() => {
    if (isLoaded) return;
    loadScreen(load).then(
      () => setOutcome({}),
      (error: unknown) => setOutcome({ error }),
    );
  }, [load, isLoaded]);

  if (outcome.error) throw outcome.error;
  return screen ? createElement(screen) : fallback;
}

/** Checks the route's `roles`, then lazily loads its screen inside an error boundary. */
export function RoutedScreen(): ReactNode {
  const { t } = useTranslation();
  const name = useRoute().name as ScreenName;
  const { title, roles, load } = ROUTES[name];
  const { role } = useMember();
  const handsFreeScreen = useHandsFreeScreen(name);
  const renderInScreen = (content: ReactNode): ReactNode => (
    <Screen title={translateMessage(t, title)} tab={isTab(name)}>
      {content}
    </Screen>
  );

  if (roles && !roles.includes(role)) {
    return renderInScreen(
      <EmptyState
        testID="not-allowed"
        icon="lock-outline"
        tone="neutral"
        title={t('common.states.lockedTitle')}
        message={t('common.states.lockedMessage')}
      />,
    );
  }
  return (
    <ErrorBoundary
      renderFallback={(recover) =>
        renderInScreen(
          <EmptyState
            testID="crashed"
            icon="alert-circle-outline"
            tone="error"
            title={t('common.states.crashedTitle')}
            message={t('common.states.crashedMessage')}
          >
            <Button variant="tonal" icon="refresh" label={t('common.retry')} onPress={recover} />
          </EmptyState>,
        )
      }
    >
      <LazyScreen load={handsFreeScreen ?? load} fallback={renderInScreen(<Skeleton />)} />
    </ErrorBoundary>
  );
}
