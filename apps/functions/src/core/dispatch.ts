import { AppError } from '@nearhand/shared/core';
import { HttpsError, type CallableRequest } from 'firebase-functions/https';
import { z } from 'zod';
import { authorizeCaller } from './authorize-caller';
import type { Handler } from './handler';
import type { ServerDependencies } from './dependencies';

const envelopeSchema = z.object({ operation: z.string(), input: z.unknown() });

/** One callable dispatches many operations, so one warm instance serves all of them. */
export function createDispatcher(
  handlers: Handler[],
  dependencies: ServerDependencies,
): (request: CallableRequest<unknown>) => Promise<unknown> {
  const handlersByName = new Map<string, Handler>(
    handlers.map((handler) => [handler.operation.name, handler]),
  );

  return async (request) => {
    try {
      const envelope = parseInput(envelopeSchema, request.data);
      const handler = handlersByName.get(envelope.operation);
      if (!handler) throw new AppError('failed-precondition', 'common.errors.outdated');
      const caller = await authorizeCaller(dependencies.db, handler.operation.access, request);
      const input = parseInput(handler.operation.input, envelope.input);
      return await handler.run(input as never, { ...dependencies, ...caller } as never);
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      throw new HttpsError(error.kind, error.messageKey, {
        messageKey: error.messageKey,
        values: error.values,
      });
    }
  };
}

function parseInput<Schema extends z.ZodType>(schema: Schema, value: unknown): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new AppError('invalid-argument', 'common.errors.invalidInput', {
    detail: z.prettifyError(result.error).slice(0, 500),
  });
}
