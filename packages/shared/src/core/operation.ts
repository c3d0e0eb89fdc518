import type { z } from 'zod';
import type { Role } from './roles';

/** `anyone` needs no sign-in, `signed-in` needs no organisation, and a list admits active members in those roles. */
export type Access = 'anyone' | 'signed-in' | readonly Role[];

interface OperationSpec<Input extends z.ZodType, AccessLevel extends Access> {
  name: `${string}.${string}`;
  access: AccessLevel;
  input: Input;
  /** Long or memory-hungry work runs in a function of its own, so that everyday calls stay quick. */
  heavy?: boolean;
}

/** One thing the server does on request. The app and the functions share this declaration. */
export interface Operation<
  Input extends z.ZodType = z.ZodType,
  Output = unknown,
  AccessLevel extends Access = Access,
> extends OperationSpec<Input, AccessLevel> {
  /** Never set: it only carries the type of the reply. */
  readonly output?: Output;
}

/** Curried, so that the reply type is written out while the input type is inferred. */
export function defineOperation<Output = void>() {
  return <Input extends z.ZodType, const AccessLevel extends Access>(
    spec: OperationSpec<Input, AccessLevel>,
  ): Operation<Input, Output, AccessLevel> => spec;
}

/** The callable function that serves an operation. */
export function getEndpointName(operation: Pick<Operation, 'heavy'>): 'api' | 'heavyApi' {
  return operation.heavy ? 'heavyApi' : 'api';
}
