/** A file on this device: a `file:` URI on a phone, a `blob:` or `data:` URL in a browser. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
  size: number;
}

/** Receives the transferred fraction, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Stores photos, videos, documents and models. Any call can fail, be slow or find the store unreachable. */
export interface MediaStore {
  /** Resolves only once the store holds the complete file. Idempotent; never replaces a key's content. */
  put(key: string, file: LocalFile, onProgress?: ProgressListener, signal?: AbortSignal): Promise<void>;
  /** Returns a download URL. It may expire, so callers must not persist it. */
  getUrl(key: string): Promise<string>;
  /** Succeeds if `key` does not exist. */
  remove(key: string): Promise<void>;
}

export type SignedRequest =
  { method: 'GET' | 'HEAD' | 'DELETE'; key: string } | { method: 'PUT'; key: string; size: number };

/** Creates a short-lived URL that is valid for one method on one key. */
export type UrlSigner = (request: SignedRequest) => Promise<string>;

/** Server-side access to the same store. It performs no authorization; callers must. */
export interface FileStore {
  sign: UrlSigner;
  /** Returns the size in bytes, or null if `key` does not exist. */
  getSize(key: string): Promise<number | null>;
  read(key: string): Promise<Uint8Array>;
  /** Streams the file to the local `path` without buffering it in memory. */
  download(key: string, path: string): Promise<void>;
  /** Keys are write-once: an existing key keeps its content. */
  write(key: string, bytes: Uint8Array): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface UploadUrls {
  /** Accepts a PUT of exactly the signed size, with the headers from `buildUploadHeaders`. */
  putUrl: string;
  /** Accepts a HEAD, used to verify the stored size. */
  headUrl: string;
}

/** The server operations that a signed-URL `MediaStore` depends on. */
export interface MediaSigningApi {
  signDownloads(keys: string[]): Promise<(string | null)[]>;
  signUpload(key: string, size: number): Promise<UploadUrls>;
  remove(key: string): Promise<void>;
}

export interface TransferOptions {
  headers?: Record<string, string>;
  onProgress?: ProgressListener;
  signal?: AbortSignal;
}

/** Streams `file` from disk as the body of a PUT and returns the HTTP status. */
export type FileUploader = (url: string, file: LocalFile, options: TransferOptions) => Promise<number>;
