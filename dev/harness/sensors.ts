import mqtt from 'mqtt';
import type { Plant } from '../seed/plant';
import { LOOPBACK } from '../stack/addresses';
import { BROKER_LOGINS } from '../stand-ins/sensor-broker';

interface TestSensor {
  publishReading(metric: string, reading: { value: number; unit: string; at?: number }): Promise<void>;
  disconnect(): Promise<void>;
}

/** The URL, including the login, at which the sensors of `plant` publish to the local broker. */
export function getSensorUrl({ ports, orgId }: Plant): string {
  const { username, password } = BROKER_LOGINS.sensors;
  return `ws://${username}:${password}@${LOOPBACK}:${ports.broker}/${orgId}`;
}

/** Connects as the device `deviceId` to `brokerUrl`, which includes the login. Its readings are retained. */
export async function connectSensor(brokerUrl: string, deviceId: string): Promise<TestSensor> {
  const client = await mqtt.connectAsync(brokerUrl, { reconnectPeriod: 0 });
  return {
    async publishReading(metric, { value, unit, at = Date.now() }): Promise<void> {
      const payload = JSON.stringify({ value, unit, at: new Date(at) });
      await client.publishAsync(`assets/${deviceId}/${metric}`, payload, { qos: 1, retain: true });
    },
    disconnect: () => client.endAsync(),
  };
}
