import type { z } from 'zod';
import type { Role } from './roles';

/** `anyone` needs no sign-in, `signed-in` needs no organisation, and a list admits active members in those roles. */
export type Access = 'anyone' | 'signed-in' | readonly Role[];

interface OperationSpec<Input extends z.ZodType, AccessLevel extends Access> {
  name: `${string}.${string}`;
  access: AccessLevel;
  input: Input;
  /** Routes the operation to the `heavyApi` function, which has more memory and a longer timeout. */
  heavy?: boolean;
}

/** The declaration of a remote procedure, shared by the app and the functions. */
export interface Operation<
  Input extends z.ZodType = z.ZodType,
  Output = unknown,
  AccessLevel extends Access = Access,
> extends OperationSpec<Input, AccessLevel> {
  /** Phantom property that carries the response type. Never set at run time. */
  readonly output?: Output;
}

/** Curried, so that `Output` is explicit while `Input` is inferred. */
export function defineOperation<Output = void>() {
  return <Input extends z.ZodType, const AccessLevel extends Access>(
    spec: OperationSpec<Input, AccessLevel>,
  ): Operation<Input, Output, AccessLevel> => spec;
}

/** The callable function that serves an operation. */
export function getEndpointName(operation: Pick<Operation, 'heavy'>): 'api' | 'heavyApi' {
  return operation.heavy ? 'heavyApi' : 'api';
}
