import type { PropsWithChildren, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, radius, spacing } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface CardProps extends PropsWithChildren {
  title?: string;
  /** Makes the card a button. It must then contain no other interactive element. */
  onPress?: () => unknown;
  selected?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ title, onPress, selected, style, testID, children }: CardProps): ReactNode {
  const styles = useStyles();
  const Frame = onPress ? Touchable : View;
  return (
    <Frame
      {...(onPress && { onPress })}
      testID={testID}
      style={[styles.card, selected && styles.selected, style]}
    >
      {title ? <AppText variant="section">{title}</AppText> : null}
      {children}
    </Frame>
  );
}

const useStyles = makeStyles(({ colors, name }) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 4px ${colors.shadow}`,
    borderWidth: name === 'highContrast' ? 1 : 0,
    borderColor: colors.border,
  },
  selected: { boxShadow: `inset 0 0 0 2px ${colors.primary.text}` },
}));
