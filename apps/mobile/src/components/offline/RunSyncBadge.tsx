import { isUnsent } from '@nearhand/shared/offline';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutboxEntry } from '../../hooks/offline/useOutbox';
import { Badge } from '../common/Badge';
import { getEntryDisplay } from './delivery-display';

/** Renders nothing once the server has the run. */
export function RunSyncBadge({ runId }: { runId: string }): ReactNode {
  const { t } = useTranslation();
  const { entry } = useOutboxEntry('run', runId);
  return entry && isUnsent(entry) ? (
    <Badge testID="run-sync-badge" {...getEntryDisplay(entry, undefined, t)} />
  ) : null;
}
