import { Platform, StyleSheet, type KeyboardTypeOptions } from 'react-native';

/** The numeric keypad of iOS has no minus sign. That also applies to browsers on iOS. */
export const SIGNED_NUMBER_KEYBOARD = Platform.select<KeyboardTypeOptions>({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
});

export const formStyles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: '45%' },
  chips: { rowGap: 0 },
});
