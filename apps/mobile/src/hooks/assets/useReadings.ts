import type { Asset, DeviceReadings } from '@nearhand/shared/assets';
import { createReadingsSource } from '../../services/assets/readings.api';
import { useLive } from '../useLive';

const INITIAL_READINGS: DeviceReadings = { brokerStatus: 'connecting', series: [] };

/** The newest reading and trend of each metric, including stale ones. Empty for an asset without a device id. */
export function useReadings(asset: Pick<Asset, 'iotDeviceId'> | null | undefined): DeviceReadings {
  return (
    useLive(asset?.iotDeviceId ? createReadingsSource(asset.iotDeviceId) : null).data ?? INITIAL_READINGS
  );
}
