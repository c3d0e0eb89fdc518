import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** This `baseUrl` gives a WebView the secure context that cameras and workers need. It is never fetched. */
export const EMBEDDED_BASE_URL = 'https://localhost/';

/** Reads the HTML of a bundled page in `assets/embedded`. */
export async function readEmbeddedPage(page: number): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(page).downloadAsync();
  return new File(localUri ?? uri).text();
}
