import { useMemo } from 'react';
import type { PermissionKind } from '../../services/offline/permission.types';
import { permissionChanged, selectPermissions } from '../../store/offline/offline.slice';
import { requestPermission } from '../../store/offline/permissions';
import { useAppDispatch, useAppSelector } from '../useStore';

interface Permission {
  /** `unknown` until the permission is first requested. */
  status: 'unknown' | 'granted' | 'denied';
  /** Call at first use. Prompts unless the user has already decided. */
  requestPermission: () => Promise<boolean>;
  /** Records the result of a prompt that another API showed, such as `getUserMedia`. */
  reportPermission: (granted: boolean) => void;
}

export function usePermission(kind: PermissionKind): Permission {
  const dispatch = useAppDispatch();
  const status = useAppSelector((state) => selectPermissions(state)[kind] ?? 'unknown');
  const actions = useMemo(
    () => ({
      requestPermission: () => dispatch(requestPermission(kind)),
      reportPermission: (granted: boolean) => void dispatch(permissionChanged({ kind, granted })),
    }),
    [dispatch, kind],
  );
  return { status, ...actions };
}
