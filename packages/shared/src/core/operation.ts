import type { z } from 'zod';
import type { Role } from './roles';

/** `anyone` needs no sign-in, `signed-in` needs no organisation, and a list admits active members in those roles. */
export type Access = 'anyone' | 'signed-in' | readonly Role[];

interface OperationSpec<Input extends z.ZodType, Who extends Access> {
  name: `${string}.${string}`;
  access: Who;
  input: Input;
  /** Long or memory-hungry work runs in a function of its own, so that everyday calls stay quick. */
  heavy?: boolean;
}

/** One thing the server does on request. The app and the functions share this declaration. */
export interface Operation<
  Input extends z.ZodType = z.ZodType,
  Output = unknown,
  Who extends Access = Access,
> extends OperationSpec<Input, Who> {
  /** Never set: it only carries the type of the reply. */
  readonly output?: Output;
}

/** Curried, so that the reply type is written out while the input type is inferred. */
export function defineOperation<Output = void>() {
  return <Input extends z.ZodType, const Who extends Access>(
    spec: OperationSpec<Input, Who>,
  ): Operation<Input, Output, Who> => spec;
}

/** The callable function that serves an operation. */
export function endpointOf(operation: Pick<Operation, 'heavy'>): 'api' | 'heavyApi' {
  return operation.heavy ? 'heavyApi' : 'api';
}
