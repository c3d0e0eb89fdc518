import { AppError } from '@nearhand/shared/core';
import { auditDelivery, type AuditResult } from './audit';
import { addAnswer, buildPhoto, buildRun, getPhotoContent } from './sample-data';
import { SeededRandom } from './seeded-random';
import { SimulatedDevice, type AppInstance } from './simulated-device';
import { SimulatedServer } from './simulated-server';
import { runInSimulatedTime, sleep } from './simulated-time';

const EVENT_COUNT = 60;
const SETTLE_TIME_MS = 10 * 60_000;

function listStoredItems({ runs, captures, files }: SimulatedServer): string[] {
  const answers = [...runs.values()].flatMap((run) => run.answers.map(({ value }) => `${run.id}=${value}`));
  const photos = [...captures.values()]
    .filter(({ uploadState }) => uploadState === 'done')
    .map(({ id, storageKey }) => `${id}=${files.get(storageKey)}`);
  return [...answers, ...photos];
}

async function simulateShift(seed: number): Promise<AuditResult> {
  const random = new SeededRandom(seed);
  const server = new SimulatedServer();
  const device = new SimulatedDevice(server, random);
  device.lostResponseRate = random.nextFloat() * 0.3;
  device.duplicateRate = random.nextFloat() * 0.3;
  const apps: [AppInstance, AppInstance] = [await device.startApp(), await device.startApp()];

  const attempted: string[] = [];
  const acknowledged: string[] = [];
  const pendingWrites: Promise<unknown>[] = [];

  function trackWrite({ process }: AppInstance, fingerprint: string, write: Promise<void>): void {
    attempted.push(fingerprint);
    const settled = Promise.allSettled([write.then(() => acknowledged.push(fingerprint))]);
    pendingWrites.push(Promise.race([settled, process.killed]));
  }

  function saveAnswer(app: AppInstance, value: number): void {
    const openRuns = app.outbox.snapshot.entries.flatMap((entry) =>
      entry.kind === 'run' && entry.run.state === 'in_progress' ? [entry.run] : [],
    );
    const run =
      (random.nextBoolean(0.9) && openRuns[random.nextInt(openRuns.length)]) || buildRun(`run${value}`);
    trackWrite(app, `${run.id}=${value}`, app.outbox.saveRun(addAnswer(run, value)));
  }

  function savePhoto(app: AppInstance, eventIndex: number): void {
    const id = `photo${eventIndex}`;
    trackWrite(app, `${id}=${getPhotoContent(id)}`, app.outbox.addCapture(...buildPhoto(id)));
  }

  function reportNetworkState(): void {
    for (const { outbox } of apps) outbox.setOnline(device.network === 'up');
  }

  async function injectFault(appIndex: 0 | 1): Promise<void> {
    switch (random.pickOne(['kill', 'network', 'disk', 'sign-in', 'store'] as const)) {
      case 'kill':
        apps[appIndex].process.kill();
        apps[appIndex] = await device.startApp();
        reportNetworkState();
        break;
      case 'network':
        device.network = random.pickOne(['up', 'up', 'down', 'unresponsive']);
        // The connection monitor needs up to 10 s to notice.
        setTimeout(reportNetworkState, random.nextInt(10_000));
        break;
      case 'disk':
        device.isDiskFull = random.nextBoolean(0.35);
        break;
      case 'sign-in':
        device.isSignedIn = random.nextBoolean(0.7);
        break;
      case 'store':
        server.storeError = random.nextBoolean(0.35)
          ? new AppError('unavailable', 'offline.errors.storeFailed')
          : null;
    }
  }

  reportNetworkState();
  for (let eventIndex = 0; eventIndex < EVENT_COUNT; eventIndex += 1) {
    const appIndex = random.pickOne([0, 1] as const);
    if (random.nextBoolean(0.55)) random.pickOne([saveAnswer, savePhoto])(apps[appIndex], eventIndex);
    else await injectFault(appIndex);
    await sleep(random.nextInt(random.pickOne([20, 300, 4000, 40_000])));
  }
  await Promise.all(pendingWrites);

  Object.assign(device, { network: 'up', isDiskFull: false, isSignedIn: true, lostResponseRate: 0 });
  server.storeError = null;
  reportNetworkState();
  await sleep(SETTLE_TIME_MS);
  // The user presses "Failed, retry". Rejected entries are not retried, so they count as lost.
  for (const { outbox } of apps) {
    for (const { id, status } of outbox.snapshot.entries) if (status === 'failed') await outbox.retry(id);
  }
  await sleep(SETTLE_TIME_MS);
  return auditDelivery({ attempted, acknowledged, stored: listStoredItems(server) });
}

/** Interleaves writes and faults in two app instances as `seed` determines, clears the faults and audits the server. */
export function runFaultSchedule(seed: number): Promise<AuditResult> {
  return runInSimulatedTime(() => simulateShift(seed));
}
