import { z } from 'zod';
import { defineOperation, idSchema, ROLES } from '../core';
import { type EmailState, requestNoteSchema } from './call-request';
import { jobSchema } from './call-subject';
import { pushAddressSchema } from './push';

export const MAX_OUTCOME_LENGTH = 2000;
export const outcomeSchema = z.string().trim().max(MAX_OUTCOME_LENGTH);

export const requestCall = defineOperation<{ requestId: string; emailState: EmailState }>()({
  name: 'reach.requestCall',
  access: ROLES,
  input: z.strictObject({
    toId: idSchema,
    note: requestNoteSchema,
    assetId: idSchema.nullable(),
    runId: idSchema.nullable(),
    job: jobSchema.nullable(),
  }),
});

export const addToCall = defineOperation()({
  name: 'reach.addToCall',
  access: ROLES,
  input: z.strictObject({ callId: idSchema, userId: idSchema }),
});

export const saveCallOutcome = defineOperation()({
  name: 'reach.saveCallOutcome',
  access: ROLES,
  input: z.strictObject({ callId: idSchema, outcome: outcomeSchema }),
});

export const openThread = defineOperation<{ threadId: string }>()({
  name: 'reach.openThread',
  access: ROLES,
  input: z.strictObject({ userId: idSchema }),
});

export const registerPushAddress = defineOperation()({
  name: 'reach.registerPushAddress',
  access: ROLES,
  input: z.strictObject({ address: pushAddressSchema }),
});

/** Runs after sign-out, so it is unauthenticated: the unguessable address is the credential. */
export const unregisterPushAddress = defineOperation()({
  name: 'reach.unregisterPushAddress',
  access: 'anyone',
  input: z.strictObject({ address: pushAddressSchema }),
});
