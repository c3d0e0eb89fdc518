import { useEffect, type RefObject } from 'react';
import type { View } from 'react-native';
import { useTheme } from '../../theme';

const CONTROL_SELECTOR = 'button:not([disabled]), [role="radio"], input';

/** Moves the focus through the controls inside `containerRef` with the arrow keys, wrapping at both ends. */
export function useArrowKeyFocus(containerRef: RefObject<View | null>): void {
  const { direction } = useTheme();
  useEffect(() => {
    const rightOffset = direction === 'rtl' ? -1 : 1;
    const verticalOffsets: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };
    const allOffsets = { ...verticalOffsets, ArrowRight: rightOffset, ArrowLeft: -rightOffset };

    function handleKeyDown(event: KeyboardEvent): void {
      const container = containerRef.current as unknown as HTMLElement | null;
      // In a text field, the horizontal arrows move the caret.
      const offsets: Record<string, number> =
        event.target instanceof HTMLInputElement ? verticalOffsets : allOffsets;
      const offset = offsets[event.key];
      const openDialog = document.querySelector('[aria-modal="true"]');
      if (!offset || !container || (openDialog && !openDialog.contains(container))) return;

      event.preventDefault();
      const controls = [...container.querySelectorAll<HTMLElement>(CONTROL_SELECTOR)];
      const focusedIndex = controls.findIndex((control) => control === document.activeElement);
      const initialIndex = offset > 0 ? 0 : -1;
      controls.at(focusedIndex < 0 ? initialIndex : (focusedIndex + offset) % controls.length)?.focus();
    }

    // The capture phase, because react-native-web stops the propagation of key events from text fields.
    document.addEventListener('keydown', handleKeyDown, true);
    return () => document.removeEventListener('keydown', handleKeyDown, true);
  }, [containerRef, direction]);
}
