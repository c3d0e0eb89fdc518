import type { ReactNode } from 'react';
import { Notice } from '../common/Notice';

/** Keeps a failure on screen after its toast has gone. */
export function AuthError({ message }: { message: string | undefined }): ReactNode {
  if (!message) return null;
  return <Notice testID="sign-in-error" tone="error" icon="alert-circle-outline" text={message} />;
}
