import { createHmac } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { buildUploadHeaders, SIGNED_URL_TTL_SECONDS, type UrlSigner } from '@nearhand/shared/offline';

const SIGNED_PUT_HEADERS = ['content-length', 'content-type', 'if-none-match'];

/** Fixed, so that seeds and tests can sign too. Like the emulators, this store is for demo data only. */
const SIGNING_KEY = 'nearhand-dev-file-store';

function computeSignature(
  { method, headers }: Pick<IncomingMessage, 'method' | 'headers'>,
  path: string,
  expiresAt: number,
): string {
  const headerValues = method === 'PUT' ? SIGNED_PUT_HEADERS.map((name) => headers[name]) : [];
  return createHmac('sha256', SIGNING_KEY)
    .update([method, path, expiresAt, ...headerValues].join('\n'))
    .digest('hex');
}

export function createDirectorySigner(storeUrl: string): UrlSigner {
  return async (request) => {
    const { method, key } = request;
    const expiresAt = Date.now() + SIGNED_URL_TTL_SECONDS * 1000;
    const headers =
      request.method === 'PUT' ? { ...buildUploadHeaders(key), 'content-length': String(request.size) } : {};
    const signature = computeSignature({ method, headers }, `/${key}`, expiresAt);
    return `${storeUrl}/${key}?expires=${expiresAt}&signature=${signature}`;
  };
}

export function hasValidSignature(request: IncomingMessage, url: URL): boolean {
  const expiresAt = Number(url.searchParams.get('expires'));
  return (
    expiresAt > Date.now() &&
    url.searchParams.get('signature') === computeSignature(request, url.pathname, expiresAt)
  );
}
