import { getRunFacts, type Run } from '@nearhand/shared/instructions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRunWriteOff } from '../../hooks/assets/useRunWriteOff';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import { Card } from '../common/Card';
import { FactRow } from '../common/FactRow';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Row } from '../common/Row';
import { RunSyncBadge } from '../offline/RunSyncBadge';
import { RUN_STATE_APPEARANCE, RunBadges } from './RunBadges';

export function RunOverview({ run }: { run: Run }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const writeOff = useRunWriteOff(run.id);
  return (
    <Card testID="run-overview">
      <ListRow
        {...RUN_STATE_APPEARANCE[run.state]}
        title={run.instructionTitle}
        detail={t('instructions.version', { version: run.version })}
      />
      <Row wrap style={styles.badges}>
        <RunBadges run={run} />
        <RunSyncBadge runId={run.id} />
      </Row>
      {getRunFacts(t, run, formatDateTime).map((fact) => (
        <FactRow key={fact.label} {...fact} />
      ))}
      {writeOff && (
        <Notice
          tone="neutral"
          text={t('instructions.summary.writtenOff', {
            name: writeOff.adminName,
            time: formatDateTime(writeOff.at),
          })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ badges: { marginBottom: spacing.xs } });
