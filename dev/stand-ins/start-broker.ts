import { startSensorBroker } from './sensor-broker';
import { simulateSensors } from './simulated-sensors';
import type { RunningStandIn, StackConfig } from './stand-in.types';

const TOKEN_SECRET = 'nearhand-local-broker-token-secret';

export async function startBroker({ host, bindHost, ports }: StackConfig): Promise<RunningStandIn> {
  const broker = await startSensorBroker({
    host: bindHost,
    port: ports.broker,
    tokenSecret: TOKEN_SECRET,
    onNamespaceCreated: simulateSensors,
  });
  return {
    settings: { MQTT_URL: `ws://${host}:${ports.broker}/{orgId}`, MQTT_TOKEN_SECRET: TOKEN_SECRET },
    stop: broker.stop,
  };
}
