import { StatusBar } from 'expo-status-bar';
import type { ComponentType } from 'react';

/** The web implementation declares no props, so this type is shared by both platforms. */
export const AppStatusBar: ComponentType<{ style: 'light' | 'dark' }> = StatusBar;
