import { setAssetFile, type AssetFileKind } from '@nearhand/shared/assets';
import { pickModelFile } from '../../services/assets/model-picker';
import { invokeOperation } from '../../services/invoke-operation';
import { pickFile } from '../../services/offline/files';
import { useMediaUpload } from '../offline/useMediaUpload';
import { useAction, type Action } from '../useAction';

const PHOTO_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

interface AssetFile {
  uploadFile: Action<[]>;
  removeFile: () => Promise<void>;
  /** From 0 to 1 during an upload, otherwise null. */
  progress: number | null;
}

/** Replaces or removes the photo or the 3D model of an asset. */
export function useAssetFile(assetId: string, kind: AssetFileKind): AssetFile {
  const { uploadMedia, progress } = useMediaUpload();
  const uploadFile = useAction(async () => {
    const file = await (kind === 'model' ? pickModelFile() : pickFile(PHOTO_TYPES));
    if (!file) return;
    const { storageKey } = await uploadMedia('assets', assetId, file);
    await invokeOperation(setAssetFile, { assetId, kind, storageKey });
  });
  return {
    uploadFile,
    progress,
    removeFile: () => invokeOperation(setAssetFile, { assetId, kind, storageKey: null }),
  };
}
