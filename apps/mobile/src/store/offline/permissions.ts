import type { PermissionKind } from '../../services/offline/permission.types';
import { devicePermissions } from '../../services/offline/permissions';
import type { AppThunk } from '../store';
import { permissionChanged, selectPermissions } from './offline.slice';

/** Prompts if necessary. `screen` always resolves with true, because the system prompts when sharing starts. */
export function requestPermission(kind: PermissionKind): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    const granted = kind === 'screen' || (await devicePermissions.request(kind));
    dispatch(permissionChanged({ kind, granted }));
    return granted;
  };
}

/** Picks up permissions that the user granted in the system settings. Never prompts. */
export function refreshDeniedPermissions(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const permissions = selectPermissions(getState());
    for (const kind of Object.keys(permissions) as PermissionKind[]) {
      if (kind === 'screen' || permissions[kind] !== 'denied') continue;
      if (await devicePermissions.isGranted(kind)) dispatch(permissionChanged({ kind, granted: true }));
    }
  };
}
