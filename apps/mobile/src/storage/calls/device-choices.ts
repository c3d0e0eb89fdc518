import type { DeviceKind } from '@nearhand/shared/calls';
import { createStoredValue } from '../stored-value';

export type DeviceChoices = Record<DeviceKind, boolean>;

/** For each device, the ID of the call in which it is switched off. A reload must not switch it back on. */
const disabledInCall = {
  camera: createStoredValue<string | null>('calls.cameraDisabledIn'),
  microphone: createStoredValue<string | null>('calls.microphoneDisabledIn'),
};

export async function readDeviceChoices(callId: string): Promise<DeviceChoices> {
  return {
    camera: (await disabledInCall.camera.read()) !== callId,
    microphone: (await disabledInCall.microphone.read()) !== callId,
  };
}

export function saveDeviceChoice(callId: string, kind: DeviceKind, enabled: boolean): void {
  disabledInCall[kind].write(enabled ? null : callId).catch(console.warn);
}
