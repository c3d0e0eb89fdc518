import { z } from 'zod';
import { ADMIN_ROLES, defineOperation, ROLES } from '../core';
import { toErrorOption } from './asset.schema';

/** Read-only MQTT credentials for the member's organisation. */
export interface BrokerAccess {
  url: string;
  username: string;
  password: string;
  expiresAt: number | null;
}

export const requestBrokerAccess = defineOperation<BrokerAccess>()({
  name: 'assets.requestBrokerAccess',
  access: ROLES,
  input: z.strictObject({}),
});

/** The broker configuration shown to an admin. It never contains a password. */
export interface BrokerSetup {
  url: string;
  acceptsTokens: boolean;
  account: { username: string; updatedAt: number } | null;
}

export const readBrokerSetup = defineOperation<BrokerSetup>()({
  name: 'assets.readBrokerSetup',
  access: ADMIN_ROLES,
  input: z.strictObject({}),
});

export const brokerAccountSchema = z.strictObject({
  url: z
    .string()
    .trim()
    .max(300)
    .regex(/^wss?:\/\/[^\s@]+$/, toErrorOption('assets.invalid.brokerUrl')),
  username: z.string().trim().min(1, toErrorOption('assets.invalid.required')).max(200),
  password: z.string().min(1, toErrorOption('assets.invalid.required')).max(1000),
});
export type BrokerAccount = z.infer<typeof brokerAccountSchema>;

export const setBrokerAccount = defineOperation()({
  name: 'assets.setBrokerAccount',
  access: ADMIN_ROLES,
  input: z.strictObject({ account: brokerAccountSchema.nullable() }),
});
