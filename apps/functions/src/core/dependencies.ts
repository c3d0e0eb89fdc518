import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { Mailer } from '../mail/mail.types';
import type { FileDependencies } from '../offline/dependencies';
import type { PushDependencies } from '../reach/dependencies';
import type { Settings } from './settings';

export interface CoreDependencies {
  db: Firestore;
  auth: Auth;
  settings: Settings;
  mailer: Mailer;
  now: () => number;
  /** Enqueues a task for the function that a feature module's `createJobs` returns under the key `job`. */
  enqueueTask: (job: string, data: object, delaySeconds?: number) => Promise<void>;
}

/** The external services of the functions, injected by an entry point. */
export type ServerDependencies = CoreDependencies & FileDependencies & PushDependencies;
