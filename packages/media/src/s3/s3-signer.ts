import { buildUploadHeaders, SIGNED_URL_TTL_SECONDS, type UrlSigner } from '@nearhand/shared/offline';
import { AwsV4Signer } from 'aws4fetch';

export interface S3Settings {
  /** Path style (`https://files.example.com/bucket`) or virtual-hosted style (`https://bucket.files.example.com`). */
  bucketUrl: string;
  /** Defaults to `us-east-1`, which servers without regions accept. */
  region?: string;
  accessKeyId: string;
  secretAccessKey: string;
}

/** Creates presigned URLs (Signature Version 4) for any server that implements the S3 protocol. */
export function createS3Signer({ bucketUrl, ...credentials }: S3Settings): UrlSigner {
  return async (request) => {
    const url = new URL(`${bucketUrl.replace(/\/$/, '')}/${request.key}`);
    url.searchParams.set('X-Amz-Expires', String(SIGNED_URL_TTL_SECONDS));
    const signed = await new AwsV4Signer({
      ...credentials,
      service: 's3',
      url: url.href,
      method: request.method,
      // Signed headers make the store itself enforce the authorized size and type.
      headers:
        request.method === 'PUT'
          ? { ...buildUploadHeaders(request.key), 'content-length': String(request.size) }
          : {},
      allHeaders: true,
      signQuery: true,
    }).sign();
    return signed.url.href;
  };
}
