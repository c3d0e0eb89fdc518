import { normalizeText } from '@nearhand/shared/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { spacing, touchTarget } from '../../theme';
import { AppText } from './AppText';
import type { Option } from './ChipGroup';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { Icon } from './Icon';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

interface SelectProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  placeholder?: string;
  testID?: string;
}

const MIN_OPTIONS_FOR_SEARCH = 10;

export function Select<Value>({
  options,
  value,
  onChange,
  placeholder,
  testID,
  ...field
}: SelectProps<Value>): ReactNode {
  const { t } = useTranslation();
  const { box, invalid } = useFieldStyles();
  // Null while closed.
  const [query, setQuery] = useState<string | null>(null);
  const selectedOption = options.find((option) => option.value === value);
  const displayText = selectedOption?.label ?? placeholder ?? t('common.choose');

  function selectOption(option: Option<Value>): void {
    setQuery(null);
    onChange(option.value);
  }

  return (
    <Field {...field}>
      <Touchable
        testID={testID}
        aria-label={`${field.label}: ${displayText}`}
        onPress={() => setQuery('')}
        style={[box, Boolean(field.error) && invalid]}
      >
        <AppText numberOfLines={1} tone={selectedOption ? 'default' : 'secondary'} style={styles.label}>
          {displayText}
        </AppText>
        <Icon name="menu-down" />
      </Touchable>
      {query !== null && (
        <Sheet visible dialog scroll={false} title={field.label} onClose={() => setQuery(null)}>
          {options.length >= MIN_OPTIONS_FOR_SEARCH && (
            <SearchField label={t('common.search')} value={query} onChangeText={setQuery} />
          )}
          <FlatList
            role="radiogroup"
            aria-label={field.label}
            keyboardShouldPersistTaps="handled"
            data={options.filter(({ label }) => normalizeText(label).includes(normalizeText(query)))}
            keyExtractor={(option) => String(option.value)}
            initialNumToRender={16}
            ListEmptyComponent={<AppText tone="secondary">{t('common.noMatches')}</AppText>}
            renderItem={({ item }) => (
              <Touchable
                role="radio"
                aria-checked={item === selectedOption}
                onPress={() => selectOption(item)}
                style={styles.option}
              >
                <AppText tone={item === selectedOption ? 'primary' : 'default'} style={styles.label}>
                  {item.label}
                </AppText>
                {item === selectedOption && <Icon name="check" tone="primary" />}
              </Touchable>
            )}
          />
        </Sheet>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  option: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: touchTarget.normal },
});
