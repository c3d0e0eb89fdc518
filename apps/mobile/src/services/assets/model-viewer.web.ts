import { downloadFile } from '../offline/local-files';
import type { ViewerCommand } from './model-viewer.types';

export const MODEL_VIEWER_PAGE = '/embedded/model-viewer.html';

/** The viewer page cannot make network requests, so it receives the model as an object URL. */
export async function transferModel(
  url: string,
  sendCommand: (command: ViewerCommand) => void,
): Promise<void> {
  const { uri } = await downloadFile(url, 'model.glb', {});
  sendCommand({ type: 'loadObjectUrl', objectUrl: uri });
}
