export { withTemporaryDirectory } from './temporary-directory';
export { validateUpload } from './validate-upload';
