import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

/** Its label is also its placeholder. */
export function SearchField(field: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const clear = (
    <IconButton
      icon="close"
      tone="neutral"
      label={t('common.clearSearch')}
      onPress={() => field.onChangeText?.('')}
      style={styles.clear}
    />
  );
  return (
    <TextField
      hideLabel
      icon="magnify"
      placeholder={field.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={200}
      trailing={field.value ? clear : null}
      {...field}
    />
  );
}

const styles = StyleSheet.create({ clear: { marginEnd: -spacing.md, marginVertical: -1 } });
