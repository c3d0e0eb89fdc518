import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { KnowledgeUpload } from '../../hooks/knowledge/useKnowledgeUpload';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { ProgressBar } from '../common/ProgressBar';
import { Row } from '../common/Row';

/** The progress of the current upload, or its error with a retry button. */
export function UploadStatusCard({ upload }: { upload: KnowledgeUpload }): ReactNode {
  const { t } = useTranslation();
  if (!upload.pending) return null;
  const { file, error } = upload.pending;
  if (!error) {
    return (
      <Card testID="knowledge-upload">
        <ListRow icon="cloud-upload-outline" title={file.name} detail={t('knowledge.upload.keepOpen')} />
        <ProgressBar value={upload.progress} label={file.name} />
      </Card>
    );
  }
  return (
    <Card testID="knowledge-upload">
      <Notice
        tone="error"
        icon="alert-circle-outline"
        title={t('knowledge.upload.failed', { name: file.name })}
        text={error}
      />
      <Row wrap>
        <Button grow variant="tonal" label={t('common.cancel')} onPress={upload.dismissUpload} />
        <Button grow icon="refresh" label={t('common.retry')} onPress={upload.retryUpload} />
      </Row>
    </Card>
  );
}
