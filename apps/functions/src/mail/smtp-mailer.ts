import { AppError } from '@nearhand/shared/core';
import { Timestamp } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import type { CoreDependencies } from '../core/dependencies';
import { requireSetting, type Settings } from '../core/settings';
import { renderMailHtml, renderMailText } from './mail-layout';
import type { Mailer } from './mail.types';

const TIMEOUT_MS = 15_000;
const LOG_RETENTION_MS = 90 * 86_400_000;

export function requireMailSettings(settings: Settings): { serverUrl: string; from: string } {
  return { serverUrl: requireSetting(settings, 'SMTP_URL'), from: requireSetting(settings, 'MAIL_FROM') };
}

export function createSmtpMailer({
  db,
  now,
  settings,
}: Pick<CoreDependencies, 'db' | 'now' | 'settings'>): Mailer {
  return {
    async send(mail): Promise<void> {
      const { serverUrl, from } = requireMailSettings(settings);
      const server = new URL(serverUrl);
      for (const limit of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
        server.searchParams.set(limit, String(TIMEOUT_MS));
      }
      const { createTransport } = await import('nodemailer');
      const message = {
        from,
        to: { name: '', address: mail.to },
        subject: mail.subject,
        text: renderMailText(mail),
        html: renderMailHtml(mail),
      };
      try {
        await createTransport(server.href).sendMail(message);
      } catch (cause) {
        logError('The mail server did not accept a message', cause);
        throw new AppError('unavailable', 'common.errors.mailFailed', {}, { cause });
      }
      // The message was accepted, so a logging failure must not make the caller resend it.
      await db
        .collection('mailLog')
        .add({
          to: mail.to,
          subject: mail.subject,
          sentAt: now(),
          deleteAt: Timestamp.fromMillis(now() + LOG_RETENTION_MS),
        })
        .catch(logError);
    },
  };
}
