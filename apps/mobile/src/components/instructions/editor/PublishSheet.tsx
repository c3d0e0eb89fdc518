import { formatStepLabel, isBlockingFinding, type Finding, type Step } from '@nearhand/shared/instructions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import type { Action } from '../../../hooks/useAction';
import { spacing } from '../../../theme';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { ListRow } from '../../common/ListRow';
import { Sheet } from '../../common/Sheet';

interface PublishSheetProps {
  version: number;
  steps: readonly Step[];
  findings: readonly Finding[];
  publish: Action<[]>;
  onSelectStep: (stepId: string) => void;
  onClose: () => void;
}

export function PublishSheet({
  version,
  steps,
  findings,
  publish,
  onSelectStep,
  onClose,
}: PublishSheetProps): ReactNode {
  const { t } = useTranslation();
  const errors = findings.filter(isBlockingFinding);
  const isBlocked = errors.length > 0;

  function openStep(stepId: string): void {
    onSelectStep(stepId);
    onClose();
  }

  const footer = (
    <>
      <Button grow variant="tonal" label={t('common.keepEditing')} onPress={onClose} />
      {!isBlocked && (
        <Button
          grow
          testID="confirm-publish"
          label={t('instructions.publish.action')}
          busy={publish.busy}
          onPress={publish.run}
        />
      )}
    </>
  );
  return (
    <Sheet
      visible
      dialog
      testID="publish-sheet"
      scroll={false}
      title={
        isBlocked ? t('instructions.publish.blockedTitle') : t('instructions.publish.title', { version })
      }
      footer={footer}
      onClose={onClose}
    >
      <AppText>
        {t(isBlocked ? 'instructions.publish.blockedMessage' : 'instructions.publish.message')}
      </AppText>
      <FlatList
        data={isBlocked ? errors : findings}
        contentContainerStyle={styles.findings}
        renderItem={({ item: finding }) => {
          const step = steps.find(({ id }) => id === finding.stepId);
          return (
            <ListRow
              icon="alert"
              tone={isBlocked ? 'error' : 'warning'}
              title={step ? formatStepLabel(t, step) : t('instructions.editor.steps')}
              detail={t(`instructions.finding.${finding.code}`)}
              onPress={step && (() => openStep(step.id))}
            />
          );
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ findings: { gap: spacing.sm } });
