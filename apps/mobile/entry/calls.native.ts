import { createBridgedSession, type BridgeHost } from '@nearhand/media/bridge';
import { File, Paths } from 'expo-file-system';
import callPage from '../assets/embedded/call.html';
import { createWebViewSurface } from '../src/components/calls/web-view-surface.native';
import type { CallDependencies } from '../src/services/calls/dependencies';
import { createScreenRelay } from './screen-relay.native';
import { readEmbeddedPage } from '../src/services/embedded-page.native';
import { generateId } from '../src/services/ids';
import { devicePermissions } from '../src/services/offline/permissions';

const createRecordingFile: BridgeHost['createFile'] = (mimeType) => {
  const file = new File(Paths.cache, `recording-${generateId()}.${mimeType.split('/')[1]}`);
  file.create();
  return { uri: file.uri, appendBase64: (chunk) => file.write(chunk, { encoding: 'base64', append: true }) };
};

/** The media engine runs in a web view, which has the torch, zoom, stills and recording that react-native-webrtc lacks. */
export function createCallDependencies(): CallDependencies {
  return {
    async openMediaSession(options) {
      const { channel, Surface } = createWebViewSurface(await readEmbeddedPage(callPage));
      const session = createBridgedSession(options, {
        channel,
        screenRelay: createScreenRelay(),
        requestPermission: (kind) => devicePermissions.request(kind),
        createFile: createRecordingFile,
      });
      return { session, Surface };
    },
  };
}
