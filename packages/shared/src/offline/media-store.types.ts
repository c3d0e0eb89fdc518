/** A file on this device: a `file:` address on a phone, a `blob:` or `data:` address in a browser. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
  size: number;
}

/** Gets the share sent so far, from 0 to 1. */
export type ProgressListener = (share: number) => void;

/** Holds photos, videos, documents and models. Any call can fail, be slow or find the store unreachable. */
export interface MediaStore {
  /** Resolves only once the store holds the whole file. Safe to repeat. */
  put(key: string, file: LocalFile, onProgress?: ProgressListener, signal?: AbortSignal): Promise<void>;
  /** An address to show or download the file from. It may expire, so it is never stored. */
  getUrl(key: string): Promise<string>;
  /** Removing a key that holds nothing succeeds. */
  remove(key: string): Promise<void>;
}

export type SignedRequest =
  { method: 'GET' | 'HEAD' | 'DELETE'; key: string } | { method: 'PUT'; key: string; size: number };

/** Makes a short-lived address that allows exactly one kind of request on one key. */
export type UrlSigner = (request: SignedRequest) => Promise<string>;

/** The server's side of the same store. It checks nobody's rights: its callers do. */
export interface FileStore {
  sign: UrlSigner;
  /** The size in bytes, or null when the key holds nothing. */
  sizeOf(key: string): Promise<number | null>;
  read(key: string): Promise<Uint8Array>;
  /** Streams to a local path, for files too large to hold in memory. */
  download(key: string, path: string): Promise<void>;
  write(key: string, bytes: Uint8Array): Promise<void>;
  remove(key: string): Promise<void>;
}
