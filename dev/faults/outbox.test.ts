import { AppError, createNotConfiguredError } from '@nearhand/shared/core';
import { describe, expect, test } from 'vitest';
import { runFaultSchedule } from './fault-schedule';
import { addAnswer, buildPhoto, buildRun, getPhotoContent } from './sample-data';
import { SeededRandom } from './seeded-random';
import { SimulatedDevice, type AppInstance } from './simulated-device';
import { SimulatedServer } from './simulated-server';
import { runInSimulatedTime, sleep } from './simulated-time';

const MINUTE_MS = 60_000;
const WEEK_MS = 7 * 24 * 60 * MINUTE_MS;
const STORE_ERROR = new AppError('unavailable', 'offline.errors.storeFailed');

interface Simulation {
  server: SimulatedServer;
  device: SimulatedDevice;
  app: AppInstance;
}

function testSimulation(title: string, scenario: (simulation: Simulation) => Promise<void>) {
  test(title, () =>
    runInSimulatedTime(async () => {
      const server = new SimulatedServer();
      const device = new SimulatedDevice(server, new SeededRandom(1));
      await scenario({ server, device, app: await device.startApp() });
    }),
  );
}

async function stayOnline({ outbox }: AppInstance, durationMs = 5 * MINUTE_MS) {
  outbox.setOnline(true);
  await sleep(durationMs);
}

async function exhaustRetries({ server, app }: Simulation) {
  server.storeError = STORE_ERROR;
  await app.outbox.addCapture(...buildPhoto('a'));
  await stayOnline(app);
  server.storeError = null;
}

const getStatuses = ({ outbox }: AppInstance) => outbox.snapshot.entries.map(({ status }) => status);

describe('captures', () => {
  testSimulation('20 photos arrive unchanged after a restart mid-upload', async ({ server, device, app }) => {
    const photos = Array.from({ length: 20 }, (_, index) => buildPhoto(`photo${index}`));
    for (const photo of photos) await app.outbox.addCapture(...photo);
    await stayOnline(app, 3000);
    app.process.kill();
    expect(server.files.size).toBeGreaterThan(0);
    expect(server.files.size).toBeLessThan(20);

    await stayOnline(await device.startApp());
    expect(server.files).toEqual(new Map(photos.map(([capture, file]) => [capture.storageKey, file.uri])));
  });

  testSimulation('two captures with the same file name and time both arrive', async ({ server, app }) => {
    await Promise.all([
      app.outbox.addCapture(...buildPhoto('a', 'left')),
      app.outbox.addCapture(...buildPhoto('b', 'right')),
    ]);
    await stayOnline(app);
    expect([...server.files.values()].sort()).toEqual(['left', 'right']);
  });

  testSimulation('an empty file is rejected and nothing is stored', async ({ device, app }) => {
    await expect(app.outbox.addCapture(...buildPhoto('a', ''))).rejects.toMatchObject({
      messageKey: 'offline.errors.retake',
    });
    expect(device.records.size + device.files.size).toBe(0);
  });

  testSimulation('the local file is deleted once the capture is done', async ({ server, device, app }) => {
    await app.outbox.addCapture(...buildPhoto('a'));
    await stayOnline(app);
    expect(server.captures.get('a')?.uploadState).toBe('done');
    expect(device.files.size).toBe(0);
  });

  testSimulation(
    'a full disk does not stop queued files from being sent',
    async ({ server, device, app }) => {
      await app.outbox.addCapture(...buildPhoto('a'));
      device.isDiskFull = true;
      await stayOnline(app);
      expect(server.uploadAttempts).toHaveLength(1);
      expect(getStatuses(app)).toEqual(['sent']);
    },
  );

  testSimulation('two tabs upload each file once', async ({ server, device, app }) => {
    const secondApp = await device.startApp();
    for (const id of ['a', 'b', 'c']) await app.outbox.addCapture(...buildPhoto(id));
    await Promise.all([stayOnline(app), stayOnline(secondApp)]);
    expect(server.uploadAttempts).toHaveLength(3);
    expect([...getStatuses(app), ...getStatuses(secondApp)]).toEqual(Array(6).fill('sent'));
  });
});

describe('retries', () => {
  testSimulation('a capture fails after one attempt and five retries', async (simulation) => {
    await exhaustRetries(simulation);
    expect(simulation.server.uploadAttempts).toHaveLength(6);
    expect(simulation.app.outbox.snapshot.entries).toMatchObject([
      { status: 'failed', lastError: { messageKey: STORE_ERROR.messageKey } },
    ]);
  });

  testSimulation('retries back off exponentially', async (simulation) => {
    await exhaustRetries(simulation);
    const times = simulation.server.uploadAttempts.map(({ at }) => at);
    for (let retryIndex = 0; retryIndex < 5; retryIndex += 1) {
      expect(times[retryIndex + 1]! - times[retryIndex]!).toBeGreaterThanOrEqual(750 * 2 ** retryIndex);
    }
  });

  testSimulation('a failed capture can be retried after a restart and a week', async (simulation) => {
    await exhaustRetries(simulation);
    simulation.app.process.kill();
    const restartedApp = await simulation.device.startApp();
    await stayOnline(restartedApp, WEEK_MS);
    expect(getStatuses(restartedApp)).toEqual(['failed']);

    await restartedApp.outbox.retry('capture-a');
    await sleep(MINUTE_MS);
    expect([...simulation.server.files.values()]).toEqual([getPhotoContent('a')]);
  });

  for (const [cause, fault] of Object.entries({
    'a network that is down': { network: 'down' },
    'an unresponsive network': { network: 'unresponsive' },
    'an expired sign-in': { isSignedIn: false },
  })) {
    testSimulation(`${cause} consumes no retries`, async ({ device, app }) => {
      Object.assign(device, fault);
      await app.outbox.addCapture(...buildPhoto('a'));
      await stayOnline(app, 60 * MINUTE_MS);
      expect(app.outbox.snapshot.entries).toMatchObject([{ status: 'pending', failureCount: 0 }]);
    });
  }

  testSimulation(
    'an unconfigured store leaves the capture queued and names the setting',
    async ({ server, app }) => {
      server.storeError = createNotConfiguredError('FILES_BUCKET_URL');
      await app.outbox.addCapture(...buildPhoto('a'));
      await stayOnline(app, 30 * MINUTE_MS);
      expect(app.outbox.snapshot.entries).toMatchObject([
        { status: 'pending', lastError: { values: { setting: 'FILES_BUCKET_URL' } } },
      ]);
    },
  );
});

describe('runs', () => {
  testSimulation(
    'a rejected run keeps its reason and does not block later entries',
    async ({ server, app }) => {
      server.deniedRunIds.add('first');
      await app.outbox.saveRun(buildRun('first'));
      await app.outbox.saveRun(buildRun('second'));
      await stayOnline(app);
      expect(app.outbox.snapshot.entries).toMatchObject([
        { status: 'rejected', lastError: { messageKey: 'common.errors.notAllowed' } },
        { status: 'sent' },
      ]);
    },
  );

  testSimulation(
    'conflicting answers from a second device are kept there and overwrite nothing',
    async ({ server, app }) => {
      const secondApp = await new SimulatedDevice(server, new SeededRandom(2)).startApp();
      const run = buildRun('shared');
      await app.outbox.saveRun(addAnswer(run, 1));
      await secondApp.outbox.saveRun(addAnswer(addAnswer(run, 2), 3));
      await stayOnline(app);
      await stayOnline(secondApp);
      expect(server.runs.get('shared')?.answers).toMatchObject([{ value: 1 }]);
      expect(secondApp.outbox.snapshot.entries).toMatchObject([
        { status: 'rejected', run: { answers: [{ value: 2 }, { value: 3 }] } },
      ]);
    },
  );

  testSimulation("the server's continuation of a run replaces the local copy", async ({ app }) => {
    const run = addAnswer(buildRun('a'), 1);
    await app.outbox.saveRun(run);
    await app.outbox.applyServerRun(addAnswer(run, 2));
    expect(app.outbox.snapshot.entries).toMatchObject([
      { status: 'sent', run: { answers: [{ value: 1 }, { value: 2 }] } },
    ]);
  });

  testSimulation("the server's copy of a run never replaces an unsent answer", async ({ app }) => {
    const run = buildRun('a');
    await app.outbox.saveRun(addAnswer(run, 1));
    await app.outbox.applyServerRun(addAnswer(addAnswer(run, 2), 3));
    expect(app.outbox.snapshot.entries).toMatchObject([
      { status: 'pending', run: { answers: [{ value: 1 }] } },
    ]);
  });

  testSimulation('saving on a full disk rejects', async ({ device, app }) => {
    device.isDiskFull = true;
    await expect(app.outbox.saveRun(buildRun('a'))).rejects.toMatchObject({ kind: 'resource-exhausted' });
  });
});

describe('removal', () => {
  testSimulation('clearSent keeps unsent entries', async ({ device, app }) => {
    await app.outbox.saveRun(buildRun('sent'));
    await stayOnline(app);
    app.outbox.setOnline(false);
    await app.outbox.saveRun(buildRun('unsent'));
    await app.outbox.clearSent();
    expect([...device.records.keys()]).toEqual(['run-unsent']);
  });

  testSimulation('discardRejected ignores a pending entry', async ({ app }) => {
    await app.outbox.saveRun(buildRun('a'));
    await app.outbox.discardRejected('run-a');
    expect(getStatuses(app)).toEqual(['pending']);
  });

  testSimulation('an entry with an unknown version is counted and left on disk', async ({ device }) => {
    device.records.set('run-future', { version: 99 });
    const { outbox } = await device.startApp();
    await outbox.clearSent();
    expect(outbox.snapshot).toMatchObject({ entries: [], unreadableCount: 1 });
    expect(device.records.has('run-future')).toBe(true);
  });
});

test.each(Array.from({ length: 30 }, (_, index) => index + 1))(
  'fault schedule %i loses, duplicates and changes nothing',
  async (seed) => {
    const result = await runFaultSchedule(seed);
    expect(result).toMatchObject({ lostCount: 0, duplicatedCount: 0, changedCount: 0 });
    expect(result.savedCount).toBeGreaterThan(0);
  },
);
