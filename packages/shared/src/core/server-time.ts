import { z } from 'zod';
import { defineOperation } from './operation';

/** Clients use this to measure their clock offset. */
export const readServerTime = defineOperation<{ now: number }>()({
  name: 'core.readServerTime',
  access: 'anyone',
  input: z.strictObject({}),
});
