import type { CaptureType } from '@nearhand/shared/offline';

export type PermissionKind = 'camera' | 'microphone' | 'location' | 'screen' | 'notifications';

/** The system prompts for screen capture each time that sharing starts, so it cannot be queried or requested. */
export type PersistentPermission = Exclude<PermissionKind, 'screen'>;

export interface DevicePermissions {
  /** Never prompts. */
  isGranted(kind: PersistentPermission): Promise<boolean>;
  /** Prompts unless the user has already decided. */
  request(kind: PersistentPermission): Promise<boolean>;
  /** Null in a browser, where a page cannot open the settings. */
  openSettings: (() => Promise<void>) | null;
  /** Permissions that the system camera needs before it opens. */
  requiredForCapture: Record<CaptureType, PersistentPermission[]>;
}
