import type { ReactNode } from 'react';
import { makeStyles, radius, spacing } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export function Fab({
  icon,
  label,
  ...touchable
}: TouchableProps & { icon: IconName; label: string }): ReactNode {
  return (
    <Touchable {...touchable} aria-label={label} style={useStyles().fab}>
      <Icon name={icon} size={30} tone="onFill" />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fab: {
    position: 'absolute',
    end: spacing.xl,
    bottom: spacing.xl,
    width: 64,
    height: 64,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary.fill,
    boxShadow: `0 3px 8px ${colors.floatingShadow}`,
  },
}));
