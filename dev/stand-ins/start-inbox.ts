import { join } from 'node:path';
import { LOOPBACK } from '../stack/addresses';
import type { RunningStandIn, StackConfig } from './stand-in.types';

export async function startInbox({
  bindHost,
  ports,
  dataDirectory: dataDir,
}: StackConfig): Promise<RunningStandIn> {
  const { MailDev } = await import('maildev');
  const inbox = new MailDev({
    ip: LOOPBACK,
    smtp: ports.smtp,
    webIp: bindHost,
    web: ports.inbox,
    mailDirectory: join(dataDir, 'mail'),
    silent: true,
  });
  await inbox.start();
  return {
    settings: {
      SMTP_URL: `smtp://${LOOPBACK}:${ports.smtp}?ignoreTLS=true`,
      MAIL_FROM: 'Nearhand <no-reply@nearhand.test>',
    },
    stop: () => inbox.stop(),
  };
}
