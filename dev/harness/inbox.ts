import { LOOPBACK, TEST_PORTS } from '../stack/addresses';

export interface ReceivedMail {
  subject: string;
  text: string;
  html: string;
  time: string;
  to: { address: string }[];
}

/** What the local SMTP inbox holds for an address, oldest first. */
export async function fetchMailsTo(address: string): Promise<ReceivedMail[]> {
  const all = (await (
    await fetch(`http://${LOOPBACK}:${TEST_PORTS.inbox}/api/email`)
  ).json()) as ReceivedMail[];
  return all
    .filter(({ to }) => to.some((recipient) => recipient.address === address))
    .sort((a, b) => a.time.localeCompare(b.time));
}
