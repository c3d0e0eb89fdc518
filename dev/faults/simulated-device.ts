import { setMaxListeners } from 'node:events';
import { AppError } from '@nearhand/shared/core';
import {
  createKeyedMutex,
  Outbox,
  type InstanceCoordinator,
  type OutboxDependencies,
} from '@nearhand/shared/offline';
import { buildSimulatedFile } from './sample-data';
import type { SeededRandom } from './seeded-random';
import type { SimulatedServer } from './simulated-server';
import { sleep } from './simulated-time';

// Up to 13 concurrent attempts listen to one AbortSignal, and Node warns of a leak above 10.
setMaxListeners(20);

const MAX_LATENCY_MS = { disk: 8, broadcast: 50, request: 150, upload: 1500 };

function createPendingPromise<Value>(): Promise<Value> {
  return new Promise(() => undefined);
}

function createNetworkError(): AppError {
  return new AppError('unavailable', 'common.errors.noConnection');
}

/** The process of one app instance. After `kill`, none of its pending operations ever settles. */
class SimulatedProcess {
  isAlive = true;
  private resolveKilled: () => void = () => undefined;
  readonly killed = new Promise<void>((resolve) => (this.resolveKilled = resolve));

  constructor(private readonly random: SeededRandom) {}

  kill(): void {
    this.isAlive = false;
    this.resolveKilled();
  }

  /** The process can be killed before `operation` takes effect, or after it and before the result arrives. */
  async runWithLatency<Result>(
    maxLatencyMs: number,
    operation: () => Result | Promise<Result>,
  ): Promise<Result> {
    await sleep(this.random.nextInt(maxLatencyMs));
    if (!this.isAlive) return createPendingPromise();
    const result = Promise.resolve().then(operation);
    await Promise.allSettled([result, sleep(this.random.nextInt(maxLatencyMs))]);
    return this.isAlive ? result : createPendingPromise();
  }
}

export interface AppInstance {
  outbox: Outbox;
  process: SimulatedProcess;
}

/** A disk and a network for the real `Outbox`, under fake timers. Set the public fields to inject faults. */
export class SimulatedDevice {
  readonly records = new Map<string, unknown>();
  readonly files = new Map<string, string>();
  /** `down` fails requests at once; `unresponsive` never answers them. */
  network: 'up' | 'down' | 'unresponsive' = 'up';
  isDiskFull = false;
  isSignedIn = true;
  /** Probability that the server applies a request but its response is lost. */
  lostResponseRate = 0;
  /** Probability that a request is delivered a second time, after later requests. */
  duplicateRate = 0;

  private readonly runExclusive = createKeyedMutex();
  private readonly listeners = new Map<SimulatedProcess, (entryId: string) => void>();

  constructor(
    private readonly server: SimulatedServer,
    private readonly random: SeededRandom,
  ) {}

  async startApp(): Promise<AppInstance> {
    const process = new SimulatedProcess(this.random);
    const outbox = await Outbox.open({
      ...this.createStorage(process),
      ...this.createNetworkClients(process),
      coordinator: this.createCoordinator(process),
      onFileSent: async () => undefined,
      onChange: () => undefined,
      random: this.random.nextFloat,
    });
    return { outbox, process };
  }

  private createStorage(process: SimulatedProcess): Pick<OutboxDependencies, 'records' | 'files'> {
    const { records, files } = this;
    const accessDisk = <Result>(operation: () => Result): Promise<Result> =>
      process.runWithLatency(MAX_LATENCY_MS.disk, operation);
    const writeToDisk = (write: () => unknown): Promise<void> =>
      accessDisk(() => {
        if (this.isDiskFull) throw new AppError('resource-exhausted', 'offline.errors.storageFull');
        write();
      });
    return {
      records: {
        listKeys: () => accessDisk(() => [...records.keys()]),
        read: (key) => accessDisk(() => structuredClone(records.get(key))),
        write: (key, value) => writeToDisk(() => records.set(key, structuredClone(value))),
        remove: (key) => accessDisk(() => void records.delete(key)),
      },
      files: {
        listKeys: () => accessDisk(() => [...files.keys()]),
        read: (key) => accessDisk(() => (files.has(key) ? buildSimulatedFile(files.get(key) ?? '') : null)),
        write: (key, file) => writeToDisk(() => files.set(key, file.uri)),
        remove: (key) => accessDisk(() => void files.delete(key)),
      },
    };
  }

  private createNetworkClients(process: SimulatedProcess): Pick<OutboxDependencies, 'remote' | 'mediaStore'> {
    const { server } = this;
    const sendRequest = <Result>(
      apply: () => Result,
      maxLatencyMs = MAX_LATENCY_MS.request,
    ): Promise<Result> => process.runWithLatency(maxLatencyMs, () => this.deliverRequest(apply));
    return {
      remote: {
        writeRun: (run) => sendRequest(() => server.writeRun(run)),
        createCapture: (capture) => sendRequest(() => server.createCapture(capture)),
        setUploadState: (captureId, state) => sendRequest(() => server.setUploadState(captureId, state)),
        isReachable: () => process.runWithLatency(MAX_LATENCY_MS.request, () => this.network === 'up'),
      },
      mediaStore: {
        put: (key, file) => sendRequest(() => server.putFile(key, file.uri), MAX_LATENCY_MS.upload),
      },
    };
  }

  private createCoordinator(process: SimulatedProcess): InstanceCoordinator {
    return {
      runExclusive: async <Result>(key: string, task: () => Promise<Result>) => {
        // Racing against `killed` releases the lock when its holder dies, as Web Locks do.
        const result = await this.runExclusive(
          key,
          async () => process.isAlive && Promise.race([task(), process.killed]),
        );
        return process.isAlive ? (result as Result) : createPendingPromise();
      },
      broadcastChange: (entryId) => {
        for (const [receiver, listener] of this.listeners) {
          if (receiver !== process && receiver.isAlive)
            setTimeout(listener, this.random.nextInt(MAX_LATENCY_MS.broadcast), entryId);
        }
      },
      subscribe: (listener) => {
        this.listeners.set(process, listener);
        return () => this.listeners.delete(process);
      },
    };
  }

  private async deliverRequest<Result>(apply: () => Result): Promise<Result> {
    if (this.network === 'unresponsive') return createPendingPromise();
    if (this.network === 'down') throw createNetworkError();
    if (!this.isSignedIn) throw new AppError('unauthenticated', 'common.errors.signInAgain');
    if (this.random.nextBoolean(this.duplicateRate))
      void Promise.allSettled([sleep(this.random.nextInt(20_000)).then(apply)]);
    const response = apply();
    if (!this.random.nextBoolean(this.lostResponseRate)) return response;
    return this.random.nextBoolean(0.5) ? createPendingPromise() : Promise.reject(createNetworkError());
  }
}
