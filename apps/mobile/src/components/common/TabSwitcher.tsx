import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { makeStyles, spacing, touchTarget } from '../../theme';
import { AppText } from './AppText';
import type { Option } from './ChipGroup';
import { Touchable } from './Touchable';

interface TabSwitcherProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** A control after the last tab. */
  trailing?: ReactNode;
}

/** Underlined tabs that switch between the views of one screen. */
export function TabSwitcher<Value extends string>({
  options,
  value,
  onChange,
  trailing,
}: TabSwitcherProps<Value>): ReactNode {
  const styles = useStyles();
  const isWide = useIsWideLayout();
  return (
    <View style={[styles.bar, isWide ? styles.wideBar : styles.phoneBar]}>
      <View role="tablist" style={styles.tabs}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.tab, !isWide && styles.phoneTab, isSelected && styles.selectedTab]}
            >
              <AppText bold={isSelected} tone={isSelected ? 'primary' : 'secondary'} center>
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      {trailing}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tabs: { flex: 1, flexDirection: 'row' },
  bar: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.border },
  phoneBar: { backgroundColor: colors.surface },
  wideBar: { marginHorizontal: spacing.xxl, marginBottom: spacing.md },
  tab: { minHeight: touchTarget.normal, justifyContent: 'center', paddingHorizontal: spacing.lg },
  phoneTab: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.xs },
  selectedTab: { boxShadow: `inset 0 -3px 0 ${colors.primary.text}` },
}));
