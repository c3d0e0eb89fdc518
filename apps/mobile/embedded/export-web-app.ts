import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { buildEmbedded } from './build-embedded';
import { finalizeWebExport } from './service-worker/finalize-web-export';

/** Builds the static web app of the Expo project in `projectDirectory`. `env` overrides build settings. */
export async function exportWebApp(
  projectDirectory: string,
  outputDirectory: string,
  env: Record<string, string> = {},
): Promise<void> {
  await buildEmbedded(projectDirectory);
  await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--platform', 'web', '--output-dir', outputDirectory],
    { cwd: projectDirectory, env: { ...process.env, ...env } },
  );
  await finalizeWebExport(outputDirectory);
}
