import { Platform, type TextInputProps } from 'react-native';

/** iOS's decimal pad has no minus key, in apps or in Safari. Android's `numeric` is signed and decimal. */
export const NUMBER_KEYBOARD_PROPS = {
  keyboardType: Platform.select({
    ios: 'numbers-and-punctuation',
    android: 'numeric',
    default: 'default',
  } as const),
  autoCorrect: false,
  autoComplete: 'off',
  enterKeyHint: 'done',
  maxLength: 24,
} satisfies TextInputProps;
