import type { MediaSession } from '@nearhand/shared/calls';
import type { CurrentCall } from '@nearhand/shared/reach';
import { showError } from '../../services/toast';
import type { DeviceChoices } from '../../storage/calls/device-choices';
import { usePreferences } from '../usePreferences';

/** Returns an idempotent function that starts this device's media in `call`. */
export function useJoinSession(
  call: CurrentCall | null,
): (session: MediaSession, devices: DeviceChoices) => void {
  const [{ lowBandwidth }] = usePreferences();
  return (session, devices) => {
    if (session.getState().self.joined) return;
    const facing = call?.call.fieldId === call?.me.id ? 'environment' : 'user';
    session.setLowBandwidth(lowBandwidth).catch(showError);
    session.join({ ...devices, facing }).catch(showError);
  };
}
