import type { KeyboardEvent, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
}

const SELECTABLE_ROLES: PressableProps['role'][] = ['checkbox', 'radio', 'tab'];

/** The base pressable: button role, with reduced opacity while pressed or disabled. */
export function Touchable({ style, onPress, ...pressable }: TouchableProps): ReactNode {
  // react-native-web activates only the button role on Space, which is the standard key for these roles too.
  const spaceKeyProps = Platform.OS === 'web' &&
    SELECTABLE_ROLES.includes(pressable.role) && {
      onKeyDown(event: KeyboardEvent): void {
        if (event.key !== ' ' || event.repeat || pressable.disabled) return;
        event.preventDefault();
        onPress?.();
      },
    };
  return (
    <Pressable
      role="button"
      {...pressable}
      {...spaceKeyProps}
      onPress={() => onPress?.()}
      style={({ pressed }) => [style, pressed && styles.pressed, pressable.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 }, disabled: { opacity: 0.45 } });
