import { promisify } from 'node:util';
import type { Aedes } from 'aedes';

const PUBLISH_INTERVAL_MS = 2000;

interface Sensor {
  topic: string;
  unit: string;
  mean: number;
  amplitude: number;
  /** Set for an inactive sensor: the age of its only reading. */
  ageMinutes?: number;
}

const SENSORS: Sensor[] = [
  { topic: 'pmp-014/bearing-temp', unit: 'C', mean: 82.4, amplitude: 1.2 },
  { topic: 'pmp-014/vibration', unit: 'mm/s', mean: 3.1, amplitude: 0, ageMinutes: 26 },
  { topic: 'pmp-015/bearing-temp', unit: 'C', mean: 54, amplitude: 2 },
  { topic: 'pmp-015/vibration', unit: 'mm/s', mean: 1.8, amplitude: 0.4 },
  { topic: 'cmp-002/pressure', unit: 'bar', mean: 7.1, amplitude: 0.3 },
  { topic: 'cmp-002/oil-temp', unit: 'C', mean: 71, amplitude: 2.5 },
  { topic: 'cnv-101/belt-speed', unit: 'm/s', mean: 0.8, amplitude: 0, ageMinutes: 95 },
  { topic: 'fan-031/speed', unit: 'rpm', mean: 1475, amplitude: 9 },
  { topic: 'blr-001/steam-pressure', unit: 'bar', mean: 10.2, amplitude: 0.4 },
];

/** Publishes the demo plant's readings on `broker` as retained messages. */
export async function simulateSensors(broker: Aedes): Promise<void> {
  const publish = promisify(broker.publish.bind(broker));

  async function publishReading({ topic, unit, mean, amplitude, ageMinutes = 0 }: Sensor): Promise<void> {
    const at = Date.now() - ageMinutes * 60_000;
    const drift = 0.7 * Math.sin(at / 17_000 + mean) + 0.3 * Math.sin(at / 2300);
    const payload = JSON.stringify({
      value: Number((mean + amplitude * drift).toFixed(1)),
      unit,
      at: new Date(at),
    });
    await publish({ cmd: 'publish', topic: `assets/${topic}`, payload, retain: true, qos: 0, dup: false });
  }

  await Promise.all(SENSORS.map(publishReading));
  const activeSensors = SENSORS.filter(({ ageMinutes }) => !ageMinutes);
  const timer = setInterval(() => void Promise.all(activeSensors.map(publishReading)), PUBLISH_INTERVAL_MS);
  broker.on('closed', () => clearInterval(timer));
}
