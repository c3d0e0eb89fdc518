import { createSignedUrlStore } from '@nearhand/media/signed-url-store';
import type { MediaStoreDependencies } from '../src/services/offline/dependencies';
import { uploadFile } from '../src/services/offline/local-files';
import { mediaSigningApi } from '../src/services/offline/media-signing.api';

export function createMediaStoreDependencies(): MediaStoreDependencies {
  return { mediaStore: createSignedUrlStore(mediaSigningApi, uploadFile) };
}
