import type { Ports } from '../stack/addresses';

export interface StackConfig {
  /** The address that devices use to reach this computer. */
  host: string;
  /** The address to listen on: loopback, unless a phone was let in. */
  bindHost: string;
  ports: Ports;
  /** Kept across restarts of `npm run dev`, and emptied before tests. */
  dataDirectory: string;
}

export interface RunningStandIn {
  /** What the functions are told, so that they use this stand-in. */
  settings: Record<string, string>;
  stop: () => Promise<void>;
}
