import { getLaunchOptions } from '../../dev/harness/browser';
import { LOW_CPU_FLAGS, pressCallCommand } from '../../dev/harness/calls';
import type { Device } from '../../dev/harness/device';
import { startCall } from '../../dev/harness/reach';
import { checkScreen, expect, test } from './fixtures';

test.use({ launchOptions: getLaunchOptions(LOW_CPU_FLAGS) });

async function grantZoomPermission({ cdp }: Device) {
  const { browserContextId } = (await cdp.send('Target.getTargetInfo')).targetInfo;
  await cdp.send('Browser.setPermission', {
    browserContextId,
    permission: { name: 'camera', panTiltZoom: true },
    setting: 'granted',
  });
}

test('denying flashlight control creates no grant and shows the expert "Declined" @acceptance @a11y', async ({
  plant,
  openApp,
}) => {
  const [{ page: technician }, { page: expert }] = await Promise.all([
    openApp('technician', {
      path: '/contacts',
      preferences: { lowBandwidth: true },
      beforeLoad: grantZoomPermission,
    }),
    openApp('expert', { size: 'wide', preferences: { theme: 'dark' } }),
  ]);
  const callId = await startCall(technician, expert);
  const torch = technician.getByTestId('stand-in-torch');
  const getGrantStates = async () => {
    const grants = await plant.db.collection('remoteControlGrants').where('callId', '==', callId).get();
    return grants.docs.map((grant) => grant.get('state'));
  };
  const requestAndAllow = async (scope: string) => {
    await expert.getByTestId(`control-request-${scope}`).click();
    await technician.getByTestId('control-allow').click();
    await expect.poll(getGrantStates).toContain('granted');
  };

  await test.step('a denial creates no grant', async () => {
    await pressCallCommand(expert, 'control');
    await expert.getByTestId('control-request-flashlight').click();
    await expect(technician.getByText('Let Demo Expert use your flashlight?')).toBeVisible();
    await checkScreen(technician, 'call-consent');
    await technician.getByTestId('control-deny').click();
    await expect(expert.getByTestId('control-flashlight').getByText('Declined')).toBeVisible();
    expect(await getGrantStates()).toEqual([]);
  });

  await test.step('a grant lets the expert switch the flashlight on', async () => {
    await requestAndAllow('flashlight');
    await expert.getByTestId('control-torch').click();
    await expect(torch).toBeVisible();
    await Promise.all([checkScreen(technician, 'call-control'), checkScreen(expert, 'call-control')]);
  });

  await test.step('one tap revokes the grant', async () => {
    await technician.getByTestId('control-indicator-flashlight').getByRole('button').click();
    await expect(torch).toBeHidden();
    await expect(expert.getByTestId('control-torch')).toBeHidden();
    expect(await getGrantStates()).toEqual(['revoked']);
  });

  await test.step('zoom needs a grant of its own', async () => {
    await requestAndAllow('zoom');
    await expert.getByTestId('zoom-in').click();
    await expect(expert.getByTestId('zoom-value')).not.toHaveText('1.0×');
  });

  await test.step("a camera grant lets the expert stop the technician's camera", async () => {
    await requestAndAllow('camera');
    await expert.getByTestId('control-camera-toggle').click();
    await expect(expert.getByTestId('control-camera-toggle')).toContainText('Start camera');
  });

  await test.step('ending the call revokes the remaining grants', async () => {
    await pressCallCommand(expert, 'end');
    await expect.poll(getGrantStates).toEqual(['revoked', 'revoked', 'revoked']);
  });
});
