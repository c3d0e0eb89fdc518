import type { CoreDependencies } from '@nearhand/functions/core/dependencies';
import { requireSetting } from '@nearhand/functions/core/settings';
import type { FileDependencies } from '@nearhand/functions/offline/dependencies';
import { createFileStore } from '@nearhand/media/s3';
import { createDirectorySigner } from '../stand-ins/file-store/directory-signer';

export function createFileDependencies({ settings }: CoreDependencies): FileDependencies {
  // The emulator loads this module once without settings to discover the functions, so read them per request.
  return {
    files: createFileStore((request) =>
      createDirectorySigner(requireSetting(settings, 'DEV_FILE_STORE_URL'))(request),
    ),
  };
}
