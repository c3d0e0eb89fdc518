import type { PropsWithChildren, ReactNode } from 'react';

export function ReachProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
