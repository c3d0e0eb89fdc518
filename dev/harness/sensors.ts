import mqtt from 'mqtt';
import type { Plant } from '../seed/plant';
import { LOOPBACK } from '../stack/addresses';
import { BROKER_LOGINS } from '../stand-ins/sensor-broker';

interface TestSensor {
  publishReading(metric: string, reading: { value: number; unit: string; at?: number }): Promise<void>;
  disconnect(): Promise<void>;
}

/** Connects to the local broker as the device `deviceId` of `plant`. Its readings are retained. */
export async function connectSensor({ ports, orgId }: Plant, deviceId: string): Promise<TestSensor> {
  const client = await mqtt.connectAsync(`ws://${LOOPBACK}:${ports.broker}/${orgId}`, BROKER_LOGINS.sensors);
  return {
    async publishReading(metric, { value, unit, at = Date.now() }): Promise<void> {
      const payload = JSON.stringify({ value, unit, at: new Date(at) });
      await client.publishAsync(`assets/${deviceId}/${metric}`, payload, { qos: 1, retain: true });
    },
    disconnect: () => client.endAsync(),
  };
}
