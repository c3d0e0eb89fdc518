import type { Ports } from '../stack/addresses';

export interface StackConfig {
  /** The address that devices use to reach this computer. */
  host: string;
  /** The bind address: loopback, or all interfaces with `--lan`. */
  bindHost: string;
  ports: Ports;
  /** Persisted across restarts of `npm run dev`, and cleared before tests. */
  dataDirectory: string;
}

export interface RunningStandIn {
  /** The settings that point the functions at this stand-in. */
  settings: Record<string, string>;
  stop: () => Promise<void>;
}
