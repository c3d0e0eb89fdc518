import { getRunFacts, type Run } from '@nearhand/shared/instructions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRunWriteOff } from '../../hooks/assets/useRunWriteOff';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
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
      <Row wrap>
        <RunBadges run={run} />
        <RunSyncBadge runId={run.id} />
      </Row>
      {getRunFacts(t, run, formatDateTime).map(({ label, value }) => (
        <Row key={label} style={styles.fact}>
          <AppText tone="secondary" style={styles.label}>
            {label}
          </AppText>
          <AppText style={styles.value}>{value}</AppText>
        </Row>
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

const styles = StyleSheet.create({
  fact: { alignItems: 'flex-start' },
  label: { flex: 1 },
  value: { flex: 2.4 },
});
