import { createTemporaryFile, readFileBytes } from '@nearhand/mobile/src/services/offline/local-files';
import {
  generateKey,
  MEDIA_STORE_CONTRACT,
  type MediaStoreFixture,
} from '../stand-ins/file-store/media-store-contract';
import { createDeviceStore } from './device-store';

const fixture: MediaStoreFixture = {
  store: createDeviceStore('working'),
  createFile: async (bytes) => createTemporaryFile(bytes, 'photo.jpg', 'image/jpeg'),
  readUrl: (uri) => readFileBytes({ uri }),
};

test.each(Object.entries(MEDIA_STORE_CONTRACT))('%s', (_title, runCase) => runCase(fixture));

test.each(['failing', 'unreachable'])('fault mode %s rejects a put', async (mode) => {
  const file = await fixture.createFile(new Uint8Array(10));
  await expect(createDeviceStore(mode).put(generateKey(), file)).rejects.toMatchObject({
    kind: 'unavailable',
  });
});
