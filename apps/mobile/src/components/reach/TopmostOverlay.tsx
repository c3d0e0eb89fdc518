import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** Renders above every screen and open sheet. Android's back button does not dismiss it. */
export function TopmostOverlay({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  // iOS cannot present a second `Modal` while a sheet is presented.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={() => undefined}
    >
      {children}
    </Modal>
  );
}
