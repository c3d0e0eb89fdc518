import { useState, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useVoiceCommand } from '../../hooks/hands-free/useVoiceInput';
import { buildControlLabel, isRealWearDevice } from '../../services/hands-free/realwear';
import { voiceSession } from '../../services/hands-free/voice-session';
import { makeStyles, radius, spacing, touchTarget } from '../../theme';
import { Touchable } from '../common/Touchable';
import { HeadsetText } from './HeadsetText';

interface CommandButtonProps {
  /** The visible text, which is also the voice command. */
  label: string;
  onPress: () => unknown;
  /** Sized to its label. Without it, the button shares the width of its row. */
  compact?: boolean;
  selected?: boolean;
  destructive?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function CommandButton({
  label,
  onPress,
  compact,
  selected,
  destructive,
  disabled,
  style,
}: CommandButtonProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  useVoiceCommand(label, !disabled, onPress);
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      aria-label={buildControlLabel(label)}
      disabled={disabled}
      onPress={isRealWearDevice() ? () => voiceSession.handleRealWearClick(label) : onPress}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[
        styles.button,
        compact ? styles.compact : styles.regular,
        destructive && styles.destructive,
        selected && styles.selected,
        isFocused && !disabled && styles.focused,
        style,
      ]}
    >
      <HeadsetText variant="label" center numberOfLines={1} style={selected && styles.selectedLabel}>
        {label}
      </HeadsetText>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, textScale }) => ({
  button: {
    justifyContent: 'center',
    paddingHorizontal: spacing.lg * textScale,
    borderWidth: 2,
    borderRadius: radius.card,
    borderColor: colors.stage.text,
  },
  regular: { flexGrow: 1, minWidth: 110 * textScale, minHeight: Math.max(touchTarget.large, 72 * textScale) },
  compact: { minWidth: 96 * textScale, minHeight: Math.max(touchTarget.normal, 52 * textScale) },
  destructive: { backgroundColor: colors.error.fill },
  selected: { backgroundColor: colors.stage.text },
  selectedLabel: { color: colors.stage.background },
  focused: {
    borderColor: colors.stage.warning,
    outlineColor: colors.stage.warning,
    outlineStyle: 'solid',
    outlineWidth: 3,
  },
}));
