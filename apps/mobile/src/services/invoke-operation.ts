import { AppError, getEndpointName, type Operation } from '@nearhand/shared/core';
import { FunctionsError, httpsCallable } from 'firebase/functions';
import type { z } from 'zod';
import { getAppDependencies } from '../config/dependencies';
import { toAppError } from './errors';

/** Runs an operation on the server. It rejects with an `AppError`. */
export async function invokeOperation<Input extends z.ZodType, Output>(
  operation: Operation<Input, Output>,
  input: z.input<Input>,
  timeout = operation.heavy ? 300_000 : 60_000,
): Promise<Output> {
  const call = httpsCallable<object, Output>(
    getAppDependencies().firebase.functions,
    getEndpointName(operation),
    {
      timeout,
    },
  );
  try {
    // The SDK would send an undefined field as null; JSON leaves it out.
    return (await call({ operation: operation.name, input: JSON.parse(JSON.stringify(input)) })).data;
  } catch (error) {
    // The SDK reports a network failure as lower-case "internal", and a server error as "INTERNAL".
    if (error instanceof FunctionsError && error.message.startsWith('internal')) {
      throw new AppError('unavailable', 'common.errors.noConnection');
    }
    throw toAppError(error);
  }
}
