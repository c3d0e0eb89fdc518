import type { PropsWithChildren, ReactNode } from 'react';

export function CallProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
