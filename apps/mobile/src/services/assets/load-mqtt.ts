import type mqtt from 'mqtt';

/** Loads the client on first use, which keeps it out of the startup bundle. */
export async function loadMqtt(): Promise<typeof mqtt> {
  return (await import('mqtt')).default;
}
