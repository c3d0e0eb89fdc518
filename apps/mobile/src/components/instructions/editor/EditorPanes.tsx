import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsWideLayout } from '../../../hooks/useIsWideLayout';
import { useTextWidth } from '../../../hooks/useTextWidth';
import { spacing, touchTarget } from '../../../theme';
import { Card } from '../../common/Card';
import { IconButton } from '../../common/IconButton';
import { TabSwitcher } from '../../common/TabSwitcher';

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

/** Shows three panes side by side, or as many as fit with tabs to switch between the rest. */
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
  const showsAllPanes = useTextWidth() >= THREE_PANE_MIN_WIDTH && isWide;
  const pane = isWide && activePane === 'steps' ? 'form' : activePane;
  const paneOptions = [
    { value: 'steps', label: t('instructions.editor.steps') },
    { value: 'form', label: formLabel },
    { value: 'flow', label: t('instructions.editor.flow') },
  ] as const;

  const addStepButton = !isWide && pane !== 'steps' && (
    <IconButton
      testID="add-step"
      icon="plus"
      tone="primary"
      label={t('instructions.editor.addStep')}
      onPress={onAddStep}
    />
  );

  return (
    <>
      {!showsAllPanes && (
        <TabSwitcher
          options={paneOptions.slice(isWide ? 1 : 0)}
          value={pane}
          onChange={onPaneChange}
          trailing={<View style={styles.addStepSlot}>{addStepButton}</View>}
        />
      )}
      <View style={[styles.editor, isWide && styles.wideEditor]}>
        {notice}
        <View style={styles.panes}>
          {(isWide || pane === 'steps') && (
            <View style={isWide ? styles.sidePane : styles.fill}>{steps}</View>
          )}
          {(showsAllPanes || pane === 'form') && (
            <Card style={styles.formCard}>
              <ScrollView
                key={formKey}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.form}
              >
                {form}
              </ScrollView>
            </Card>
          )}
          {(showsAllPanes || pane === 'flow') && (
            <View style={showsAllPanes ? styles.sidePane : styles.fill}>{flow}</View>
          )}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // Has a fixed width, so the tabs do not move when the button is hidden.
  addStepSlot: { width: touchTarget.normal, marginEnd: spacing.sm, justifyContent: 'center' },
  editor: { flex: 1, gap: spacing.sm, padding: spacing.md },
  wideEditor: { paddingHorizontal: spacing.xxl, paddingTop: 0, paddingBottom: spacing.xxl },
  panes: { flex: 1, flexDirection: 'row', gap: spacing.lg },
  fill: { flex: 1 },
  sidePane: { width: 300 },
  formCard: { flex: 1, padding: 0 },
  form: { gap: spacing.md, padding: spacing.lg },
});
