import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCallMedia } from '../../hooks/calls/useCallMedia';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';

/** Bare text, for use inside `AppText`. A component of its own, so that only it renders every second. */
export function CallDuration(): ReactNode {
  const { t } = useTranslation();
  const { answeredAt } = useCallMedia().call;
  const { formatDuration } = useFormatters();
  const now = useNow(1000);
  return answeredAt === null ? t('calls.status.ringing') : formatDuration((now - answeredAt) / 1000);
}
