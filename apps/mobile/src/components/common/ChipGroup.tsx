import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Chip } from './Chip';
import { ChipStrip } from './ChipStrip';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface ChipGroupProps<Value> {
  /** Accessibility label of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** On a phone, scrolls horizontally instead of wrapping. */
  scroll?: boolean;
}

/** A single-select group of chips. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  scroll,
}: ChipGroupProps<Value>): ReactNode {
  const chips = (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  return scroll ? <ChipStrip>{chips}</ChipStrip> : chips;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: spacing.sm },
});
