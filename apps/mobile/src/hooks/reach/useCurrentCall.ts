import type { CurrentCall } from '@nearhand/shared/reach';
import { useLiveCalls } from './useLiveCalls';

/** The incoming, outgoing or active call of this device. */
export function useCurrentCall(): CurrentCall | null {
  return useLiveCalls().data?.current ?? null;
}
