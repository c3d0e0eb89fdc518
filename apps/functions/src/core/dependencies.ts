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
  /** Queues a call of the task function that an area lists in `jobs` under this name. */
  enqueueTask: (job: string, data: object, delaySeconds?: number) => Promise<void>;
}

/** Everything outside the functions' own logic. An entry point builds it and hands it in. */
export type ServerDependencies = CoreDependencies & FileDependencies & PushDependencies;
