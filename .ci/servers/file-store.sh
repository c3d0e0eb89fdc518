# Starts SeaweedFS as a real S3-protocol server on loopback, and exports the settings that reach it.
export FILES_BUCKET_URL=http://127.0.0.1:8333/nearhand
export FILES_ACCESS_KEY_ID=nearhand-ci
FILES_SECRET_ACCESS_KEY=$(node -p 'crypto.randomUUID()')
export FILES_SECRET_ACCESS_KEY

mkdir -p "$SCRATCH/weed"
cat >"$SCRATCH/weed/s3.json" <<JSON
{"identities": [{
  "name": "nearhand",
  "credentials": [{"accessKey": "$FILES_ACCESS_KEY_ID", "secretKey": "$FILES_SECRET_ACCESS_KEY"}],
  "actions": ["Admin", "Read", "Write", "List"]
}]}
JSON

weed -logtostderr server -dir="$SCRATCH/weed" -ip=127.0.0.1 -ip.bind=127.0.0.1 -master.telemetry=false \
  -master.volumeSizeLimitMB=64 -volume.max=32 -volume.minFreeSpace=50MiB -volume.port=8334 \
  -filer.localSocket="$SCRATCH/weed/filer.sock" \
  -s3 -s3.config="$SCRATCH/weed/s3.json" -s3.port.iceberg=0 -s3.localSocket="$SCRATCH/weed/s3.sock" \
  >"$SCRATCH/weed/log" 2>&1 &

# Retries creating the bucket until the server accepts requests.
node --input-type=module <<'JS' || { tail -n 40 "$SCRATCH/weed/log"; false; }
import { setTimeout as sleep } from 'node:timers/promises';
import { AwsClient } from 'aws4fetch';
const { FILES_BUCKET_URL, FILES_ACCESS_KEY_ID: accessKeyId, FILES_SECRET_ACCESS_KEY: secretAccessKey } = process.env;
const client = new AwsClient({ accessKeyId, secretAccessKey, service: 's3', retries: 0 });
for (let attempt = 0; attempt < 120; attempt += 1) {
  if ((await client.fetch(FILES_BUCKET_URL, { method: 'PUT' }).catch(() => null))?.ok) process.exit(0);
  await sleep(1000);
}
process.exit(1);
JS
