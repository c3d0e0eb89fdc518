import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getFunctions } from 'firebase-admin/functions';
import type { CoreDependencies } from './core/dependencies';
import type { Settings } from './core/settings';
import { createSmtpMailer } from './mail/smtp-mailer';

/** Creates the dependencies that are identical for every entry point. */
export function createCoreDependencies(settings: Settings): CoreDependencies {
  const app = initializeApp();
  const db = getFirestore(app);
  const now = Date.now;
  return {
    db,
    auth: getAuth(app),
    settings,
    now,
    mailer: createSmtpMailer({ db, now, settings }),
    enqueueTask: (job, data, delaySeconds) =>
      getFunctions(app)
        .taskQueue<object>(`jobs-${job}`)
        .enqueue(data, {
          dispatchDeadlineSeconds: 1800,
          ...(delaySeconds ? { scheduleDelaySeconds: delaySeconds } : {}),
        }),
  };
}
