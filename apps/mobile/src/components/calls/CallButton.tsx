import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { CallCommand } from '../../hooks/calls/useCallCommands';
import { makeStyles, MAX_HEADER_TEXT_SCALE, radius, spacing, touchTarget, useTheme } from '../../theme';
import { AppText } from '../common/AppText';
import { CountBadge } from '../common/CountBadge';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

/** A round, labelled button of the call's control bar. */
export function CallButton({ command }: { command: CallCommand }): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { id, icon, label, isActive, isDestructive, disabled, count = 0, onPress } = command;
  return (
    <Touchable testID={`call-${id}`} disabled={disabled} onPress={onPress} style={styles.button}>
      <View style={[styles.circle, isActive && styles.active, isDestructive && styles.destructive]}>
        <Icon name={icon} color={isActive ? colors.stage.background : colors.stage.text} />
        <CountBadge count={count} style={styles.count} />
      </View>
      <AppText
        maxFontSizeMultiplier={MAX_HEADER_TEXT_SCALE}
        variant="caption"
        tone="onFill"
        center
        numberOfLines={2}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: { flexShrink: 1, minWidth: touchTarget.large, alignItems: 'center', gap: spacing.xs },
  circle: {
    width: touchTarget.large,
    height: touchTarget.large,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.stage.control,
  },
  active: { backgroundColor: colors.stage.text },
  destructive: { backgroundColor: colors.error.fill },
  count: { position: 'absolute', top: 0, end: 0 },
}));
