import { translateMessage } from '@nearhand/shared/i18n';
import { isJobStalled, KNOWLEDGE_LIMITS, type KnowledgeItem } from '@nearhand/shared/knowledge';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { AppText } from '../common/AppText';
import { ProgressBar } from '../common/ProgressBar';

/** The progress of a processing item, or the reason why it failed. Renders nothing in other states. */
export function JobStatus({ item: { job, failure, format } }: { item: KnowledgeItem }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const reason = job && isJobStalled(job, now) ? 'interrupted' : failure;
  if (reason) {
    const limits = { ...KNOWLEDGE_LIMITS, megabytes: KNOWLEDGE_LIMITS.megabytes[format] };
    return (
      <AppText testID="knowledge-failure" tone="error">
        {translateMessage(t, `knowledge.failures.${reason}`, limits)}
      </AppText>
    );
  }
  if (!job) return null;
  const stageLabel = t(`knowledge.stages.${job.stage}`);
  return (
    <>
      <ProgressBar value={job.progress} label={stageLabel} />
      <AppText variant="detail" tone="secondary">
        {stageLabel}
      </AppText>
    </>
  );
}
