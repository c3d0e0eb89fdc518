import { File } from 'expo-file-system';
import { deleteTemporaryFile, downloadFile } from '../offline/local-files';
import type { ViewerCommand } from './model-viewer.types';

export { default as MODEL_VIEWER_PAGE } from '../../../assets/embedded/model-viewer.html';

/** A multiple of 4, so that each chunk is valid base64 by itself. */
const CHUNK_LENGTH = 1024 * 1024;

/** The web view cannot read `file:` URIs and its bridge carries only strings, so the model is sent as base64. */
export async function transferModel(
  url: string,
  sendCommand: (command: ViewerCommand) => void,
): Promise<void> {
  const download = await downloadFile(url, 'model.glb', {});
  const base64 = await new File(download.uri).base64().finally(() => deleteTemporaryFile(download));
  for (let offset = 0; offset < base64.length; offset += CHUNK_LENGTH) {
    sendCommand({ type: 'appendChunk', base64: base64.slice(offset, offset + CHUNK_LENGTH) });
  }
  sendCommand({ type: 'loadChunks' });
}
