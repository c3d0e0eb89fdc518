import { expect, test } from 'vitest';
import { buildIceSettings } from './ice-settings';

const TURN = {
  TURN_URLS: 'turn:turn.plant.test:3478, turns:turn.plant.test:443?transport=tcp',
  TURN_SECRET: 'secret',
};

test('there is no default ICE server', () => {
  expect(buildIceSettings({}, 'user', 0)).toEqual({ iceServers: [], relayOnly: false });
});

test('TURN credentials name the user and expire after four hours', () => {
  expect(buildIceSettings(TURN, 'user', 1_000_000).iceServers).toEqual([
    {
      urls: ['turn:turn.plant.test:3478', 'turns:turn.plant.test:443?transport=tcp'],
      username: '15400:user',
      credential: 'oU0wrkUHlh2oMhjOLveNsAVnaKM=',
    },
  ]);
});

test.each([
  ['TURN_SECRET', { ...TURN, TURN_SECRET: ' ' }],
  ['TURN_URLS', { TURN_RELAY_ONLY: 'true' }],
  ['TURN_URLS', { ...TURN, TURN_URLS: 'https://turn.plant.test' }],
  ['STUN_URLS', { STUN_URLS: 'stun.plant.test' }],
])('the error names %s for the settings %j', (setting, settings) => {
  expect(() => buildIceSettings(settings, 'user', 0)).toThrow(
    expect.objectContaining({ values: { setting } }),
  );
});
