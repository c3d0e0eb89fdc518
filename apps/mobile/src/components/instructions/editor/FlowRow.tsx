import { FLOW_GUTTER_WIDTH } from '@nearhand/shared/instruction-editing';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { makeStyles, radius, spacing, useTheme } from '../../../theme';
import { AppText } from '../../common/AppText';
import { Touchable } from '../../common/Touchable';

export const FLOW_ARROW_HEIGHT = 28;
const DOWN_ARROW_PATH = `M6 0V${FLOW_ARROW_HEIGHT - 1}m-5 -7l5 7l5 -7`;

interface FlowRowProps {
  /** Null for the finish node. */
  stepId: string | null;
  label: string;
  jumpLabel: string;
  nodeHeight: number;
  fallsThrough: boolean;
  isSelected: boolean;
  branchPath: string;
  defaultPath: string;
  onSelect: (stepId: string) => void;
}

export const FlowRow = memo(function FlowRow({
  stepId,
  label,
  jumpLabel,
  nodeHeight,
  fallsThrough,
  isSelected,
  branchPath,
  defaultPath,
  onSelect,
}: FlowRowProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.column}>
        {stepId === null ? (
          <View style={[styles.node, styles.finish, { height: nodeHeight }]}>
            <AppText center variant="label" tone="success">
              {label}
            </AppText>
          </View>
        ) : (
          <Touchable
            onPress={() => onSelect(stepId)}
            style={[styles.node, isSelected && styles.selected, { height: nodeHeight }]}
          >
            <AppText variant="detail" numberOfLines={1}>
              {label}
            </AppText>
            {jumpLabel ? (
              <AppText bold variant="detail" tone="primary" numberOfLines={1}>
                {jumpLabel}
              </AppText>
            ) : null}
          </Touchable>
        )}
        {fallsThrough && (
          <Svg width={12} height={FLOW_ARROW_HEIGHT}>
            <Path d={DOWN_ARROW_PATH} fill="none" stroke={colors.textSecondary} />
          </Svg>
        )}
      </View>
      <View style={styles.gutter}>
        <Svg width={FLOW_GUTTER_WIDTH} height={nodeHeight + FLOW_ARROW_HEIGHT}>
          {defaultPath ? <Path d={defaultPath} fill="none" stroke={colors.textSecondary} /> : null}
          {branchPath ? (
            <Path d={branchPath} fill="none" stroke={colors.primary.text} strokeWidth={2} />
          ) : null}
        </Svg>
      </View>
    </View>
  );
});

const useStyles = makeStyles(({ colors, direction }) => ({
  row: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center' },
  node: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  selected: { borderColor: colors.primary.text, backgroundColor: colors.primary.tint },
  finish: {
    borderRadius: radius.round,
    borderColor: colors.success.text,
    backgroundColor: colors.success.tint,
  },
  gutter: { transform: [{ scaleX: direction === 'rtl' ? -1 : 1 }] },
}));
