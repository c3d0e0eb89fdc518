import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { usePrefetch } from '../../hooks/offline/usePrefetch';
import { useMember } from '../../hooks/useMember';
import { useAppDispatch } from '../../hooks/useStore';
import { startSync } from '../../store/offline/start-sync';

export function SyncProvider({ children }: PropsWithChildren): ReactNode {
  const dispatch = useAppDispatch();
  const userId = useMember().id;
  useEffect(() => dispatch(startSync()), [dispatch, userId]);
  usePrefetch();
  return children;
}
