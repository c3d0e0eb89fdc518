import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { spacing } from '../../theme';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  wrap?: boolean;
  /** Sets `justifyContent` to `space-between`. */
  spaceBetween?: boolean;
}

export function Row({ gap = 'sm', wrap, spaceBetween, style, ...view }: RowProps): ReactNode {
  return (
    <View
      {...view}
      style={[
        {
          flexDirection: 'row',
          alignItems: 'center',
          gap: spacing[gap],
          flexWrap: wrap ? 'wrap' : 'nowrap',
          justifyContent: spaceBetween ? 'space-between' : 'flex-start',
        },
        style,
      ]}
    />
  );
}
