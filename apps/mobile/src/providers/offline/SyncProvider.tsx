import type { PropsWithChildren, ReactNode } from 'react';

export function SyncProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
