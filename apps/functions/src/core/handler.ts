import type { Access, Operation, User } from '@nearhand/shared/core';
import type { z } from 'zod';
import type { ServerDependencies } from './dependencies';

/** An authenticated caller, who may not be a member of an organisation. */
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

/** `run` is called after authorization and input validation. It must still check record ownership. */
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
