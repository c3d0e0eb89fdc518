import { z } from 'zod';
import { defineOperation } from './operation';

/** A device's clock can be minutes off, so ages and deadlines go by the server's. */
export const readServerTime = defineOperation<{ now: number }>()({
  name: 'core.readServerTime',
  access: 'anyone',
  input: z.strictObject({}),
});
