import type { RefObject } from 'react';
import type { View } from 'react-native';

/** Android moves the focus between pressables on D-pad keys by itself, as does iOS with Full Keyboard Access. */
export function useArrowKeyFocus(_containerRef: RefObject<View | null>): void {}
