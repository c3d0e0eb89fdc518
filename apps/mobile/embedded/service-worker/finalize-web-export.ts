import { createHash } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join, relative, sep } from 'node:path';
import { SERVICE_WORKER_FILE } from './embed';

/** The speech model is large and only hands-free users need it. Hosts do not serve dotfiles. */
const EXCLUDED_URLS = [/^\/speech\//, /\/\./, /\.map$/, /^\/metadata\.json$/];
const MANIFEST_LINE = /^self\.PRECACHE_MANIFEST=.*\n/;

async function listUrls(outputDirectory: string): Promise<string[]> {
  const entries = await readdir(outputDirectory, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map(
      ({ parentPath, name }) => `/${relative(outputDirectory, join(parentPath, name)).split(sep).join('/')}`,
    )
    .filter((url) => url !== `/${SERVICE_WORKER_FILE}` && !EXCLUDED_URLS.some((pattern) => pattern.test(url)))
    .sort();
}

/** Writes the precache manifest of a web export into its service worker. Idempotent. */
export async function finalizeWebExport(outputDirectory: string): Promise<void> {
  const manifest = await Promise.all(
    (await listUrls(outputDirectory)).map(async (url) => {
      const content = await readFile(join(outputDirectory, url));
      return { url, revision: createHash('sha256').update(content).digest('hex').slice(0, 16) };
    }),
  );
  const workerPath = join(outputDirectory, SERVICE_WORKER_FILE);
  const workerSource = (await readFile(workerPath, 'utf8')).replace(MANIFEST_LINE, '');
  await writeFile(workerPath, `self.PRECACHE_MANIFEST=${JSON.stringify(manifest)};\n${workerSource}`);
}
