import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '../../hooks/offline/useConnection';
import { useFormatters } from '../../hooks/useFormatters';
import { Notice } from './Notice';

/** Shows the age of cached data while offline. Online, the server's value replaces it immediately. */
export function CacheAgeNotice({ savedAt }: { savedAt: number | undefined }): ReactNode {
  const { t } = useTranslation();
  const format = useFormatters();
  const { online } = useConnection();
  if (savedAt === undefined || online) return null;
  return (
    <Notice
      testID="saved-age"
      tone="neutral"
      icon="history"
      text={t('common.savedAge', { age: format.formatRelativeTime(savedAt) })}
    />
  );
}
