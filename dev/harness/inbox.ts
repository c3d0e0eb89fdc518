import { expect } from '@playwright/test';
import { LOOPBACK, TEST_PORTS } from '../stack/addresses';

const DELIVERY_TIMEOUT_MS = 45_000;

export interface ReceivedMail {
  subject: string;
  text: string;
  html: string;
  time: string;
  to: { address: string }[];
}

/** Returns the messages that the local SMTP server received for `address`, oldest first. */
export async function fetchMailsTo(address: string): Promise<ReceivedMail[]> {
  const response = await fetch(`http://${LOOPBACK}:${TEST_PORTS.inbox}/api/email`);
  const mails = (await response.json()) as ReceivedMail[];
  return mails
    .filter(({ to }) => to.some((recipient) => recipient.address === address))
    .sort((a, b) => a.time.localeCompare(b.time));
}

/** Polls until a message to `address` matches `pattern`, and returns the match from the newest one. */
export async function waitForMailText(address: string, pattern: RegExp): Promise<string> {
  async function findMatch(): Promise<string> {
    const mails = await fetchMailsTo(address);
    return mails.flatMap(({ text }) => pattern.exec(text)?.[0] ?? []).at(-1) ?? '';
  }
  const message = `mail to ${address} matching ${pattern}`;
  await expect.poll(findMatch, { message, timeout: DELIVERY_TIMEOUT_MS, intervals: [200] }).not.toBe('');
  return findMatch();
}

export function waitForSignInCode(address: string): Promise<string> {
  return waitForMailText(address, /^\d{8}$/m);
}
