import { hash, randomBytes, randomInt, scryptSync, timingSafeEqual } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_TTL_MINUTES } from '@nearhand/shared/accounts';
import { AppError } from '@nearhand/shared/core';
import { Timestamp, type DocumentReference, type Firestore } from 'firebase-admin/firestore';
import type { CoreDependencies } from '../core/dependencies';

const MAX_FAILED_ATTEMPTS = 5;

type CodeDependencies = Pick<CoreDependencies, 'db' | 'now'>;

/** `signInCodes/{hash of the address}`. A new code replaces the previous one. */
interface StoredCode {
  hash: Buffer;
  salt: Buffer;
  failedAttempts: number;
  /** Expiry time, and the document's TTL. */
  deleteAt: Timestamp;
}

function getCodeReference(db: Firestore, email: string): DocumentReference {
  return db.doc(`signInCodes/${hash('sha256', email)}`);
}

function hashCode(code: string, salt: Buffer): Buffer {
  return scryptSync(code, salt, 32);
}

export function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

export async function storeCode({ db, now }: CodeDependencies, email: string, code: string): Promise<void> {
  const salt = randomBytes(16);
  const stored: StoredCode = {
    hash: hashCode(code, salt),
    salt,
    failedAttempts: 0,
    deleteAt: Timestamp.fromMillis(now() + SIGN_IN_CODE_TTL_MINUTES * 60_000),
  };
  await getCodeReference(db, email).set(stored);
}

/** Deletes the stored code if `code` matches it. A wrong, expired, exhausted or missing code throws the same error. */
export async function consumeCode({ db, now }: CodeDependencies, email: string, code: string): Promise<void> {
  const reference = getCodeReference(db, email);
  const isValid = await db.runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data() as StoredCode | undefined;
    if (!stored || stored.deleteAt.toMillis() <= now() || stored.failedAttempts >= MAX_FAILED_ATTEMPTS) {
      return false;
    }
    const isMatch = timingSafeEqual(stored.hash, hashCode(code, stored.salt));
    if (isMatch) transaction.delete(reference);
    else transaction.update(reference, { failedAttempts: stored.failedAttempts + 1 });
    return isMatch;
  });
  // Throwing inside the transaction would roll back `failedAttempts`.
  if (!isValid) throw new AppError('permission-denied', 'accounts.errors.invalidCode');
}
