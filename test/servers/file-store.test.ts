import { createFileDependencies } from '../../apps/functions/entry/files';
import { defineSignedStoreTests } from '../../dev/stand-ins/file-store/signed-store-suite';

// The production file store, configured by the FILES_* variables that .ci/servers/file-store.sh exports.
defineSignedStoreTests(createFileDependencies({ settings: process.env }).files);
