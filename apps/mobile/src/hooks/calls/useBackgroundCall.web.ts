import type { DeviceStatus } from '@nearhand/shared/calls';
import { useEffect } from 'react';

/** A hidden tab keeps its call running. Closing it would lose an unfinished recording, so the browser asks first. */
export function useBackgroundCall({ recording }: DeviceStatus): void {
  useEffect(() => {
    if (!recording) return;
    const confirmUnload = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener('beforeunload', confirmUnload);
    return () => window.removeEventListener('beforeunload', confirmUnload);
  }, [recording]);
}
