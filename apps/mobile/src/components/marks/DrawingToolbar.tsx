import { MARK_COLORS, MARK_PALETTE } from '@nearhand/shared/marks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { Tool, ToolSelection } from '../../hooks/marks/useToolSelection';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { makeStyles, radius, spacing, touchTarget } from '../../theme';
import { Icon, type IconName } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const TOOL_ICONS: Record<Tool, IconName> = {
  arrow: 'arrow-top-right',
  circle: 'circle-outline',
  freehand: 'draw',
  text: 'format-text',
  pointer: 'cursor-default-outline',
  pan: 'cursor-move',
};

/** Window widths from which all buttons fit one row. The wide layout also holds a side panel. */
const SINGLE_ROW_MIN_WIDTH = { phone: 700, wide: 1180 };

interface ToolbarAction {
  testID: string;
  icon: IconName;
  label: string;
  /** The button is disabled without a handler. */
  onPress: (() => unknown) | undefined;
}

interface DrawingToolbarProps {
  tools: readonly Tool[];
  selection: ToolSelection;
  onUndo: ToolbarAction['onPress'];
  onClear: ToolbarAction['onPress'];
  extraAction?: ToolbarAction;
}

export function DrawingToolbar({
  tools,
  selection,
  onUndo,
  onClear,
  extraAction,
}: DrawingToolbarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWideLayout = useIsWideLayout();
  const isSingleRow = useWindowDimensions().width >= SINGLE_ROW_MIN_WIDTH[isWideLayout ? 'wide' : 'phone'];

  const toolButtons = tools.map((tool) => (
    <Touchable
      key={tool}
      testID={`tool-${tool}`}
      role="radio"
      aria-checked={tool === selection.tool}
      aria-label={t(`marks.tools.${tool}`)}
      style={styles.button}
      onPress={() => selection.setTool(tool)}
    >
      <View style={[styles.indicator, tool === selection.tool && styles.selectedTool]}>
        <Icon name={TOOL_ICONS[tool]} tone="onFill" />
      </View>
    </Touchable>
  ));
  const colorButtons = MARK_COLORS.map((color) => (
    <Touchable
      key={color}
      testID={`color-${color}`}
      role="radio"
      aria-checked={color === selection.color}
      aria-label={t(`marks.colors.${color}`)}
      style={styles.button}
      onPress={() => selection.setColor(color)}
    >
      <View style={[styles.indicator, color === selection.color && styles.selectedColor]}>
        <View style={[styles.swatch, { backgroundColor: MARK_PALETTE[color].stroke }]} />
      </View>
    </Touchable>
  ));
  const renderAction = ({ testID, icon, label, onPress }: ToolbarAction): ReactNode => (
    <Touchable
      key={testID}
      testID={testID}
      aria-label={label}
      disabled={!onPress}
      style={styles.button}
      onPress={onPress}
    >
      <Icon name={icon} tone="onFill" />
    </Touchable>
  );
  const undoButton = renderAction({
    testID: 'undo-mark',
    icon: 'undo',
    label: t('marks.undo'),
    onPress: onUndo,
  });
  const clearButton = renderAction({
    testID: 'clear-marks',
    icon: 'eraser',
    label: t('marks.clear'),
    onPress: onClear,
  });
  const extraButton = extraAction && renderAction(extraAction);
  const rows = isSingleRow
    ? [[toolButtons, colorButtons, undoButton, clearButton, extraButton]]
    : [
        [toolButtons, extraButton, undoButton],
        [colorButtons, clearButton],
      ];

  return (
    <View role="toolbar" aria-label={t('marks.toolbar')} style={styles.toolbar}>
      {rows.map((buttons, index) => (
        <View key={index} style={styles.row}>
          {buttons}
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  toolbar: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: spacing.xs,
    borderRadius: touchTarget.large / 2,
    backgroundColor: colors.stage.bar,
  },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  button: {
    flexShrink: 1,
    width: 50,
    height: touchTarget.large,
    alignItems: 'center',
    justifyContent: 'center',
  },
  indicator: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  selectedTool: { backgroundColor: colors.primary.fill, borderWidth: 1, borderColor: colors.accent },
  selectedColor: { width: 36, height: 36, borderWidth: 2, borderColor: colors.onFill },
  swatch: { width: 26, height: 26, borderRadius: radius.round },
}));
