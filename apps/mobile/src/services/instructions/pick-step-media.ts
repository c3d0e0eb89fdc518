import { getMimeType, type LocalFile } from '@nearhand/shared/offline';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import { getFileSize } from '../offline/local-files';

/** Opens the system photo picker, which needs no permission. Resolves to null if the user cancels. */
export async function pickStepMedia(): Promise<LocalFile | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images', 'videos'],
    // Makes iOS transcode HEIC and HEVC, which Android and browsers may not decode.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  const asset = assets?.[0];
  if (!asset) return null;
  const name = asset.fileName ?? asset.uri.slice(asset.uri.lastIndexOf('/') + 1);
  return {
    uri: asset.uri,
    name,
    mimeType: asset.mimeType ?? getMimeType(name),
    size: await getFileSize(asset.uri),
  };
}
