import type { LocalFile, MediaDirectory } from '@nearhand/shared/offline';
import { useCallback, useState } from 'react';
import { removeFromStore, uploadToStore, type UploadedMedia } from '../../services/offline/upload-media';
import { useMember } from '../useMember';
import { usePreferences } from '../usePreferences';

interface MediaUpload {
  /** Validates and prepares `file`, then uploads it under a new key. Needs a connection. */
  uploadMedia: (directory: MediaDirectory, recordId: string, file: LocalFile) => Promise<UploadedMedia>;
  removeMedia: (storageKey: string) => Promise<void>;
  /** The uploaded fraction, or null while idle. */
  progress: number | null;
}

export function useMediaUpload(): MediaUpload {
  const { orgId } = useMember();
  const [{ shareLocation }] = usePreferences();
  const [progress, setProgress] = useState<number | null>(null);
  const uploadMedia = useCallback<MediaUpload['uploadMedia']>(
    (directory, recordId, file) => {
      setProgress(0);
      return uploadToStore({ orgId, directory, recordId }, file, {
        shareLocation,
        onProgress: setProgress,
      }).finally(() => setProgress(null));
    },
    [orgId, shareLocation],
  );
  return { uploadMedia, removeMedia: removeFromStore, progress };
}
