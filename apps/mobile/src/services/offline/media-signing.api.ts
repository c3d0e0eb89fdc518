import { removeMedia, signDownloads, signUpload, type MediaSigningApi } from '@nearhand/shared/offline';
import { invokeOperation } from '../invoke-operation';

export const mediaSigningApi: MediaSigningApi = {
  signDownloads: async (keys) => (await invokeOperation(signDownloads, { keys })).urls,
  signUpload: (key, size) => invokeOperation(signUpload, { key, size }),
  remove: (key) => invokeOperation(removeMedia, { key }),
};
