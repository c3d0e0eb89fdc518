import type { KnowledgeSummary, SourceLocation } from '@nearhand/shared/knowledge';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../useFormatters';

interface KnowledgeLabels {
  /** "Page 3" or "1:24"; empty for a location with neither. */
  describeLocation: (location: SourceLocation) => string;
  /** "Video · 5:40 · PMP-014" */
  describeItem: (item: KnowledgeSummary) => string;
}

export function useKnowledgeLabels(): KnowledgeLabels {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  return {
    describeLocation({ page, startSec }): string {
      if (page !== null) return t('knowledge.page', { page });
      return startSec === null ? '' : formatDuration(startSec);
    },
    describeItem: ({ kind, durationSec, pageCount, assets }) =>
      [
        t(`knowledge.kinds.${kind}`),
        durationSec !== null && formatDuration(durationSec),
        kind === 'doc' && pageCount !== null && t('knowledge.pageCount', { count: pageCount }),
        assets.map(({ tag }) => tag).join(', '),
      ]
        .filter(Boolean)
        .join(' · '),
  };
}
