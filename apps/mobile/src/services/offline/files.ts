import { getMimeType, type LocalFile } from '@nearhand/shared/offline';
import { getDocumentAsync } from 'expo-document-picker';
import { createTemporaryFile, exportFile, getFileSize } from './local-files';

export { createTemporaryFile, readFileBytes } from './local-files';

/** Opens the system file picker. Resolves with null if the user cancels. */
export async function pickFile(mimeTypes: readonly string[]): Promise<LocalFile | null> {
  // With the default `base64: true`, the web picker reads the whole file into a string.
  const asset = (await getDocumentAsync({ type: [...mimeTypes], base64: false })).assets?.[0];
  if (!asset) return null;
  const { uri, name, mimeType, size } = asset;
  return { uri, name, mimeType: mimeType || getMimeType(name), size: size ?? (await getFileSize(uri)) };
}

/** Starts a download in a browser and opens the share sheet on a phone. */
export async function saveFile(file: {
  name: string;
  mimeType: string;
  content: Uint8Array | string;
}): Promise<void> {
  await exportFile(createTemporaryFile(file.content, file.name, file.mimeType));
}
