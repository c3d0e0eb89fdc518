import type { User } from '@nearhand/shared/core';
import { getAppDependencies } from '../../config/dependencies';
import { readDeviceChoices, type DeviceChoices } from '../../storage/calls/device-choices';
import { generateId } from '../ids';
import type { MediaSessionHandle } from './dependencies';
import { getIceSettings } from './ice-settings.api';
import { createSignalling } from './signals.api';

export interface CallSession extends MediaSessionHandle {
  callId: string;
  initialDevices: DeviceChoices;
  close(): Promise<void>;
}

/** Opens the media session of `callId`. It uses no camera or microphone until `session.join`. */
export async function openCallSession(
  member: Pick<User, 'id' | 'orgId'>,
  callId: string,
): Promise<CallSession> {
  const { openMediaSession } = getAppDependencies();
  const [iceSettings, initialDevices] = await Promise.all([
    getIceSettings(member.id),
    readDeviceChoices(callId),
  ]);
  const endpointId = generateId();
  const signalling = createSignalling(member.orgId, callId, endpointId);
  const handle = await openMediaSession({ ...iceSettings, userId: member.id, endpointId, signalling });
  return {
    ...handle,
    callId,
    initialDevices,
    async close(): Promise<void> {
      await handle.session.close();
      signalling.deleteSignal();
    },
  };
}
