import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsWideLayout } from '../../../hooks/useIsWideLayout';
import { spacing } from '../../../theme';
import { Card } from '../../common/Card';
import { ChipGroup } from '../../common/ChipGroup';
import { IconButton } from '../../common/IconButton';
import { Row } from '../../common/Row';

export type EditorPane = 'steps' | 'form' | 'flow';

const THREE_PANE_MIN_WIDTH = 1120;

interface EditorPanesProps extends Record<EditorPane, ReactNode> {
  notice: ReactNode;
  /** Resets the form's scroll offset and local state when it changes. */
  formKey: string | undefined;
  formLabel: string;
  activePane: EditorPane;
  onPaneChange: (pane: EditorPane) => void;
  onAddStep: () => void;
}

/** Shows three panes side by side, or as many as fit with chips to switch between the rest. */
export function EditorPanes({
  steps,
  form,
  flow,
  notice,
  formKey,
  formLabel,
  activePane,
  onPaneChange,
  onAddStep,
}: EditorPanesProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const showsAllPanes = useWindowDimensions().width >= THREE_PANE_MIN_WIDTH && isWide;
  const pane = isWide && activePane === 'steps' ? 'form' : activePane;
  const paneOptions = [
    { value: 'steps', label: t('instructions.editor.steps') },
    { value: 'form', label: formLabel },
    { value: 'flow', label: t('instructions.editor.flow') },
  ] as const;

  return (
    <View style={[styles.editor, isWide && styles.wideEditor]}>
      {notice}
      {!showsAllPanes && (
        <Row spaceBetween>
          <ChipGroup
            scroll
            label={t('instructions.editor.view')}
            options={paneOptions.slice(isWide ? 1 : 0)}
            value={pane}
            onChange={onPaneChange}
          />
          {!isWide && pane !== 'steps' && (
            <IconButton
              tonal
              testID="add-step"
              icon="plus"
              label={t('instructions.editor.addStep')}
              onPress={onAddStep}
            />
          )}
        </Row>
      )}
      <View style={styles.panes}>
        {(isWide || pane === 'steps') && <View style={isWide ? styles.sidePane : styles.fill}>{steps}</View>}
        {(showsAllPanes || pane === 'form') && (
          <Card style={styles.formCard}>
            <ScrollView key={formKey} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.form}>
              {form}
            </ScrollView>
          </Card>
        )}
        {(showsAllPanes || pane === 'flow') && (
          <View style={showsAllPanes ? styles.sidePane : styles.fill}>{flow}</View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1, gap: spacing.xs, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  wideEditor: { gap: spacing.sm, paddingHorizontal: spacing.xxl, paddingTop: 0, paddingBottom: spacing.xxl },
  panes: { flex: 1, flexDirection: 'row', gap: spacing.lg },
  fill: { flex: 1 },
  sidePane: { width: 300 },
  formCard: { flex: 1, padding: 0 },
  form: { gap: spacing.md, padding: spacing.lg },
});
