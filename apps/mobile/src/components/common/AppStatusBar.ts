import { StatusBar } from 'expo-status-bar';
import type { ComponentType } from 'react';

/** The library's browser version draws nothing and declares no props, so both platforms share this type. */
export const AppStatusBar: ComponentType<{ style: 'light' | 'dark' }> = StatusBar;
