import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AppStatusBar } from './AppStatusBar';

/** For a screen whose top is blue or black in every theme. */
export function LightStatusBar(): ReactNode {
  return useIsFocused() ? <AppStatusBar style="light" /> : null;
}
