import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '../../hooks/offline/useConnection';
import { Notice } from './Notice';

/** For a view of records that are not cached in full: while offline, says that some may be missing. */
export function PartialDataNotice(): ReactNode {
  const { t } = useTranslation();
  if (useConnection().online) return null;
  return <Notice testID="partial-data" tone="neutral" icon="history" text={t('common.partialData')} />;
}
