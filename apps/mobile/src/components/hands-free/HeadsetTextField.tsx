import type { ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { buildControlLabel } from '../../services/hands-free/realwear';
import { makeStyles, radius, spacing, touchTarget, useTheme } from '../../theme';
import { HEADSET_FONT_SIZES } from './HeadsetTheme';

/** On RealWear, saying `label` focuses the field and opens the system's voice keyboard. */
export function HeadsetTextField({ label, ...input }: TextInputProps & { label: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <TextInput
      aria-label={buildControlLabel(label)}
      placeholder={label}
      placeholderTextColor={colors.stage.textSecondary}
      allowFontScaling={false}
      keyboardAppearance="dark"
      style={useStyles().field}
      {...input}
    />
  );
}

const useStyles = makeStyles(({ colors, textScale }) => ({
  field: {
    minHeight: touchTarget.normal,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.stage.control,
    color: colors.stage.text,
    fontSize: HEADSET_FONT_SIZES.label * textScale,
  },
}));
