import type { ReactNode } from 'react';
import { AppText, type AppTextProps } from '../common/AppText';
import { HEADSET_FONT_SIZES } from './HeadsetTheme';

interface HeadsetTextProps extends Omit<AppTextProps, 'variant'> {
  variant?: keyof typeof HEADSET_FONT_SIZES;
}

/** Ignores the system font scale, because a headset screen cannot scroll. `PagedText` applies it instead. */
export function HeadsetText({ variant = 'body', ...text }: HeadsetTextProps): ReactNode {
  return (
    <AppText
      allowFontScaling={false}
      size={HEADSET_FONT_SIZES[variant]}
      bold={variant === 'title' || variant === 'label'}
      {...text}
    />
  );
}
