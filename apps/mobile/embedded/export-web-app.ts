import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { buildEmbedded } from './build-embedded';
import { finalizeWebExport } from './service-worker/finalize-web-export';

/** Expo's tree shaking. It reduces the start-up script, and roughly doubles the build time. */
export const TREE_SHAKING_ENV = { EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1', EXPO_UNSTABLE_TREE_SHAKING: '1' };

/** Builds the static web app of the Expo project in `projectDirectory`. `env` overrides build settings. */
export async function exportWebApp(
  projectDirectory: string,
  outputDirectory: string,
  env: Record<string, string>,
  expoArguments: string[] = [],
): Promise<void> {
  await buildEmbedded(projectDirectory);
  await promisify(execFile)(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      '--platform',
      'web',
      '--output-dir',
      outputDirectory,
      ...expoArguments,
    ],
    { cwd: projectDirectory, env: { ...process.env, ...env } },
  );
  await finalizeWebExport(outputDirectory);
}
