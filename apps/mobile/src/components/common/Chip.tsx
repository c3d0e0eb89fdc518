import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, spacing, touchTarget } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  label: string;
  icon?: IconName;
  iconAfter?: IconName;
  /** Omit for a stateless action chip. */
  selected?: boolean;
}

export function Chip({ label, icon, iconAfter, selected, style, ...touchable }: ChipProps): ReactNode {
  const styles = useStyles();
  const tone = selected ? 'onFill' : 'default';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      {...touchable}
      style={[styles.target, style]}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <AppText variant="label" tone={tone} style={styles.label}>
          {label}
        </AppText>
        {iconAfter && <Icon name={iconAfter} size={16} tone={tone} />}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: { minHeight: touchTarget.normal, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 34,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary.fill, backgroundColor: colors.primary.fill },
  label: { flexShrink: 1 },
}));
