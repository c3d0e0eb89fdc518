import { translateMessage } from '@nearhand/shared/i18n';
import Toast from 'react-native-toast-message';
import { toAppError } from './errors';
import { i18n } from './i18n';

export function describeError(error: unknown): string {
  const { messageKey, values } = toAppError(error);
  return translateMessage(i18n.t, messageKey, values);
}

export function showToast(
  type: 'success' | 'error' | 'info',
  title: string,
  detail?: string,
  onPress?: () => void,
): void {
  const press = (): void => {
    Toast.hide();
    onPress?.();
  };
  // Each sheet mounts its own toast host. The delay lets a closing sheet unmount before the toast is shown.
  setTimeout(
    () =>
      Toast.show({
        type,
        text1: title,
        text2: detail,
        onPress: press,
        visibilityTime: type === 'success' ? 3500 : 6000,
      }),
    60,
  );
}

export function showError(error: unknown): void {
  if (toAppError(error).kind === 'internal') console.error(error);
  showToast('error', describeError(error));
}
