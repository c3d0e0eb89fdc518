import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** The base pressable: button role, with reduced opacity while pressed or disabled. */
export function Touchable({ style, onPress, ...pressable }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...pressable}
      onPress={() => onPress?.()}
      style={({ pressed }) => [style, pressed && styles.pressed, pressable.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 }, disabled: { opacity: 0.45 } });
