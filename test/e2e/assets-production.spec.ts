import { randomUUID } from 'node:crypto';
import { readPlate, setBrokerAccount } from '@nearhand/shared/assets';
import { connectSensor } from '../../dev/harness/sensors';
import { renderNameplate } from '../../dev/harness/tag-images';
import { createAsset } from '../../dev/seed/assets';
import { expect, test } from './fixtures';

const { MOSQUITTO_NORTH_READER, MOSQUITTO_NORTH_SENSORS } = process.env;

test('a reading from Mosquitto appears on the asset @assets @production', async ({ plant, openApp }) => {
  test.skip(!MOSQUITTO_NORTH_READER, 'MOSQUITTO_NORTH_READER is not set.');
  const { origin: url, username, password } = new URL(MOSQUITTO_NORTH_READER!);
  await plant.invokeAs('admin', setBrokerAccount, { account: { url, username, password } });
  const iotDeviceId = randomUUID();
  const pump = await createAsset(plant, { iotDeviceId });
  const { page } = await openApp('technician', { path: `/assets/${pump.id}` });

  const sensor = await connectSensor(MOSQUITTO_NORTH_SENSORS!, iotDeviceId);
  await sensor.publishReading('bearing-temp', { value: 82.4, unit: 'C' });
  await sensor.disconnect();
  await expect(page.getByTestId('reading-bearing-temp')).toContainText('82.4 °C');
});

test('the bundled functions find their OCR models @assets @production', async ({ plant }) => {
  const photoBase64 = (await renderNameplate({ TAG: 'MTR-850' })).toString('base64');
  expect(await plant.invokeAs('technician', readPlate, { photoBase64 })).toMatchObject({ tag: 'MTR-850' });
});
