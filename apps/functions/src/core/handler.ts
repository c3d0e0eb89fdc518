import type { Access, Operation, User } from '@nearhand/shared/core';
import type { z } from 'zod';
import type { ServerDependencies } from './dependencies';

/** Someone signed in, who may belong to no organisation yet. */
export interface Account {
  uid: string;
  email: string;
  emailVerified: boolean;
}

export type Caller<AccessLevel extends Access> = AccessLevel extends 'anyone'
  ? { ipAddress: string }
  : AccessLevel extends 'signed-in'
    ? { account: Account }
    : { member: User };

export interface Handler {
  operation: Operation;
  run: (input: never, context: never) => Promise<unknown>;
}

/** `run` starts only once the caller is admitted and the input is valid. It still checks whose records it touches. */
export function defineHandler<Input extends z.ZodType, Output, AccessLevel extends Access>(
  operation: Operation<Input, Output, AccessLevel>,
  run: (
    input: z.output<Input>,
    context: ServerDependencies & Caller<AccessLevel>,
  ) => Promise<NoInfer<Output>>,
): Handler {
  return { operation, run };
}

export interface FeatureModule {
  handlers: Handler[];
  /** Triggers, schedules and task functions, by name. Each is deployed as `jobs-<name>`. */
  createJobs?: (dependencies: ServerDependencies) => Record<string, unknown>;
}
