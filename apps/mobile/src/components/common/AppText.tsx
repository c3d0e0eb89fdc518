import { memo, type ReactNode } from 'react';
import { Platform, Text, type TextProps, type TextStyle } from 'react-native';
import { typeScale, useTheme, type Colors, type TextVariant, type Tone } from '../../theme';

export type TextTone = Tone | 'default' | 'secondary' | 'onFill';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: TextTone;
  bold?: boolean;
  center?: boolean;
  /** For a size outside the type scale. Unlike a `fontSize` style, it follows the text-size setting. */
  size?: number;
}

export function getTextColor(colors: Colors, name: TextTone): string {
  if (name === 'default') return colors.text;
  if (name === 'secondary') return colors.textSecondary;
  return name === 'onFill' ? colors.onFill : colors[name].text;
}

export const AppText = memo(function AppText({
  variant = 'body',
  tone = 'default',
  bold,
  center,
  size,
  style,
  ...text
}: AppTextProps): ReactNode {
  const { colors, textScale, direction } = useTheme();
  const scale = Math.min(textScale, text.maxFontSizeMultiplier ?? Infinity);
  const fontSize = (size ?? typeScale[variant].fontSize) * scale;
  // Native RTL layout mirrors `left`. Browsers align by the text's script unless the side is explicit.
  const start = Platform.OS === 'web' && direction === 'rtl' ? 'right' : 'left';
  const textStyle: TextStyle = {
    color: getTextColor(colors, tone),
    fontSize,
    lineHeight: Math.round(fontSize * 1.33),
    fontWeight: bold ? '700' : typeScale[variant].fontWeight,
    textAlign: center ? 'center' : start,
  };
  return (
    <Text
      role={variant === 'screen' || variant === 'section' ? 'heading' : undefined}
      {...text}
      style={[textStyle, style]}
    />
  );
});
