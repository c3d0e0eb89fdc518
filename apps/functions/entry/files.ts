import { createFileStore, createS3Signer } from '@nearhand/media/s3';
import type { UrlSigner } from '@nearhand/shared/offline';
import type { CoreDependencies } from '../src/core/dependencies';
import { requireSetting } from '../src/core/settings';
import type { FileDependencies } from '../src/offline/dependencies';

export function createFileDependencies({ settings }: Pick<CoreDependencies, 'settings'>): FileDependencies {
  // Settings are read per request, so a missing one fails file operations only and is named in the error.
  const signUrl: UrlSigner = (request) =>
    createS3Signer({
      bucketUrl: requireSetting(settings, 'FILES_BUCKET_URL'),
      region: settings.FILES_REGION,
      accessKeyId: requireSetting(settings, 'FILES_ACCESS_KEY_ID'),
      secretAccessKey: requireSetting(settings, 'FILES_SECRET_ACCESS_KEY'),
    })(request);
  return { files: createFileStore(signUrl) };
}
