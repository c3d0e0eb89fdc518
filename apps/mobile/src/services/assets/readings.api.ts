import {
  readBrokerSetup,
  requestBrokerAccess,
  setBrokerAccount,
  type BrokerAccount,
  type BrokerSetup,
  type DeviceReadings,
} from '@nearhand/shared/assets';
import { AppState } from 'react-native';
import { getServerTime } from '../clock';
import { invokeOperation } from '../invoke-operation';
import type { Source } from '../source.types';
import { createAsyncSource } from '../sources';
import { ReadingsFeed } from './readings-feed';

const ACCESS_TIMEOUT_MS = 20_000;

const feed = new ReadingsFeed({
  requestAccess: () => invokeOperation(requestBrokerAccess, {}, ACCESS_TIMEOUT_MS),
  getTime: getServerTime,
});

// After a suspension the socket can still report an open state although the broker has closed it.
AppState.addEventListener('change', (state) => {
  if (state === 'active') feed.reconnect();
});

export function createReadingsSource(deviceId: string): Source<DeviceReadings> {
  return { key: `readings/${deviceId}`, subscribe: (observer) => feed.subscribe(deviceId, observer.next) };
}

export function createBrokerSetupSource(): Source<BrokerSetup> {
  return createAsyncSource('brokerSetup', () => invokeOperation(readBrokerSetup, {}));
}

/** A null `account` removes the organisation's login. */
export async function saveBrokerAccount(account: BrokerAccount | null): Promise<void> {
  await invokeOperation(setBrokerAccount, { account });
  feed.reconnect();
}
