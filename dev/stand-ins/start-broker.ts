import type { RunningStandIn, StackConfig } from './stand-in.types';

export async function startBroker(_config: StackConfig): Promise<RunningStandIn> {
  return { settings: {}, stop: async () => undefined };
}
