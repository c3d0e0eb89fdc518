import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** A web view given this base is a secure context, which cameras and workers need. Nothing is fetched from it. */
export const EMBEDDED_BASE_URL = 'https://localhost/';

/** The text of a page in `assets/embedded`. It ships inside the app, so this needs no network. */
export async function readEmbeddedPage(page: number): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(page).downloadAsync();
  return new File(localUri ?? uri).text();
}
