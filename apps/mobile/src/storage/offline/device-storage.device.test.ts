import { buildUploadHeaders } from '@nearhand/shared/offline';
import { waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { createSignedInWrapper, TEST_MEMBER } from '../../__tests__/render-signed-in';
import { setAppDependencies, type AppDependencies } from '../../config/dependencies';
import { generateId } from '../../services/ids';
import { downloadBundle } from '../../services/offline/download-bundle';
import { copyWithoutLocation, createTemporaryFile, uploadFile } from '../../services/offline/local-files';
import { createAsyncSource } from '../../services/sources';
import { getOfflineSession } from '../../store/offline/offline-session';
import { sessionChanged } from '../../store/session.slice';
import { getFileStorage, getRecordStorage } from './device-storage';
import { getDurableStorage } from './durable-storage';
import { markRecentlyUsed, readBundles, readCachedFile, removeBundle, writeCachedFile } from './media-cache';
import { readCachedRecord, writeCachedRecord } from './record-cache';

const PHOTO_KEY = 'plant/assets/pump/photo.jpg';
const MODEL_KEY = 'plant/assets/pump/model.glb';
const DISK_FULL_ERROR = new Error('write failed: ENOSPC (No space left on device)');

const createPhoto = () => createTemporaryFile('pixels', 'photo.jpg', 'image/jpeg');
const getUrl = jest.fn<Promise<string>, [string]>();
let userId: string;

function downloadSite() {
  return downloadBundle({
    userId,
    site: 'North plant',
    signal: new AbortController().signal,
    loadContent: (loadSource) =>
      loadSource(createAsyncSource('site-keys', async () => [PHOTO_KEY, MODEL_KEY])),
    onProgress: () => undefined,
  });
}

function buildMp4Box(type: string, content: Buffer) {
  const header = Buffer.alloc(8);
  header.writeUInt32BE(header.length + content.length);
  header.write(type, 4);
  return Buffer.concat([header, content]);
}

beforeEach(() => {
  userId = generateId();
  getUrl.mockImplementation(async () => createPhoto().uri);
  setAppDependencies({ mediaStore: { getUrl }, firebase: {} } as unknown as AppDependencies);
});
afterEach(() => jest.restoreAllMocks());

describe('records', () => {
  test('a write that fails halfway keeps the previous value', async () => {
    const records = getRecordStorage(userId, 'outbox');
    await records.write('run', { revision: 1 });
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (this: File) {
      this.write('{"revis');
      throw DISK_FULL_ERROR;
    });
    await expect(records.write('run', { revision: 2 })).rejects.toBe(DISK_FULL_ERROR);
    expect(await records.read('run')).toEqual({ revision: 1 });
  });

  test('a crash between deleting the old file and renaming the new one keeps the new value', async () => {
    const records = getRecordStorage(userId, 'outbox');
    await records.write('run', { revision: 1 });
    const { moveSync } = File.prototype;
    jest
      .spyOn(File.prototype, 'moveSync')
      .mockImplementationOnce(moveSync)
      .mockImplementationOnce((target) => {
        target.delete();
        throw new Error('Killed.');
      });
    await expect(records.write('run', { revision: 2 })).rejects.toThrow('Killed.');
    expect(await records.listKeys()).toEqual(['run']);
    expect(await records.read('run')).toEqual({ revision: 2 });
  });
});

describe('a full disk', () => {
  test('evicts the cache to store unsent work', async () => {
    await writeCachedFile(userId, PHOTO_KEY, createPhoto());
    const onCacheEvicted = jest.fn();
    const { files } = getDurableStorage(userId, 'outbox', onCacheEvicted);
    jest.spyOn(File.prototype, 'copy').mockRejectedValueOnce(DISK_FULL_ERROR);
    await files.write('new.jpg', createPhoto());
    expect(await files.listKeys()).toEqual(['new.jpg']);
    expect(await readCachedFile(userId, PHOTO_KEY)).toBeNull();
    expect(onCacheEvicted).toHaveBeenCalled();
  });

  test('rejects a write rather than evict unsent work', async () => {
    const { files } = getDurableStorage(userId, 'outbox', jest.fn());
    await files.write('unsent.jpg', createPhoto());
    jest.spyOn(File.prototype, 'copy').mockRejectedValue(DISK_FULL_ERROR);
    await expect(files.write('new.jpg', createPhoto())).rejects.toMatchObject({
      messageKey: 'offline.errors.storageFull',
    });
    expect(await files.listKeys()).toEqual(['unsent.jpg']);
  });
});

describe('bundles', () => {
  test('an interrupted download is incomplete', async () => {
    getUrl.mockRejectedValueOnce(new Error('Network request failed.'));
    await expect(downloadSite()).rejects.toThrow();
    expect(await readBundles(userId)).toMatchObject([{ isComplete: false }]);
  });

  test('a repeated download fetches only the missing files', async () => {
    await writeCachedFile(userId, PHOTO_KEY, createPhoto());
    getUrl.mockClear();
    await downloadSite();
    expect(getUrl.mock.calls).toEqual([[MODEL_KEY]]);
    expect(await readBundles(userId)).toMatchObject([{ isComplete: true }]);
  });

  test('removing a bundle keeps its recently used files', async () => {
    await downloadSite();
    await markRecentlyUsed(userId, PHOTO_KEY, 6);
    await removeBundle(userId, 'North plant');
    expect(await getFileStorage(userId, 'media').listKeys()).toEqual([PHOTO_KEY]);
  });
});

test('signing out clears the cache and keeps unsent files', async () => {
  const { store } = createSignedInWrapper({ ...TEST_MEMBER, id: userId });
  await store.dispatch(getOfflineSession());
  await writeCachedRecord(userId, 'assets/pump', { value: {}, savedAt: 1 });
  await writeCachedFile(userId, PHOTO_KEY, createPhoto());
  await getFileStorage(userId, 'outbox').write('unsent.jpg', createPhoto());

  store.dispatch(sessionChanged({ status: 'signed-out' }));

  await waitFor(async () => expect(await readCachedRecord(userId, 'assets/pump')).toBeNull());
  expect(await readCachedFile(userId, PHOTO_KEY)).toBeNull();
  expect(await getFileStorage(userId, 'outbox').listKeys()).toEqual(['unsent.jpg']);
});

test('copyWithoutLocation erases the metadata box and keeps the media data', async () => {
  const content = Buffer.concat([
    buildMp4Box('mdat', Buffer.from('frames')),
    buildMp4Box('moov', buildMp4Box('udta', Buffer.from('+48.8577'))),
  ]);
  const copy = await copyWithoutLocation(createTemporaryFile(content, 'video.mp4', 'video/mp4'));
  expect(new File(copy.uri).textSync()).toContain('frames');
  expect(new File(copy.uri).textSync()).not.toContain('+48.8577');
});

test('uploadFile uses the native streaming upload with the signed headers', async () => {
  const upload = jest.spyOn(File.prototype, 'upload');
  const headers = buildUploadHeaders(PHOTO_KEY);
  expect(await uploadFile('https://store.test/photo', createPhoto(), { headers })).toBe(200);
  expect(upload).toHaveBeenCalledWith(
    'https://store.test/photo',
    expect.objectContaining({ httpMethod: 'PUT', headers }),
  );
});
