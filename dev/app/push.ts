import { generateId } from '@nearhand/mobile/src/services/ids';
import type { PushDependencies } from '@nearhand/mobile/src/services/reach/dependencies';
import { createPushChannel } from '@nearhand/mobile/src/services/reach/push-channel';
import { createStoredValue } from '@nearhand/mobile/src/storage/stored-value';

const storedToken = createStoredValue<string>('recorderPushToken');

/** Registers a generated token for the push recorder, without contacting a platform push service. */
export function createPushDependencies(): PushDependencies {
  return {
    push: {
      ...createPushChannel({}),
      getStatus: async () => ((await storedToken.read()) ? 'granted' : 'undetermined'),
      requestPermission: () => storedToken.write(`recorder-${generateId()}`),
      getAddress: async () => ({ platform: 'android', token: (await storedToken.read()) ?? '' }),
      addAddressListener: () => () => undefined,
      unregister: async () => undefined,
    },
  };
}
