// `export-for-tests ENTRY_POINT PLATFORM` builds one of the exports that the release and browser tests use.
import execa from 'execa';
import { PRODUCTION_APP_DIRECTORY, type EntryPoint } from './environment';
import { exportWebForTests, getTestExportDirectory, PRODUCTION_BUILD_ENV } from './web-build';

async function exportProductionNative(platform: string): Promise<void> {
  const outputDirectory = getTestExportDirectory('production', platform);
  await execa(
    'expo',
    ['export', '--platform', platform, '--output-dir', outputDirectory, '--no-bytecode', '--no-minify'],
    {
      cwd: PRODUCTION_APP_DIRECTORY,
      // A native bundle uses nothing from `public`, which a concurrent web export rewrites.
      env: { ...PRODUCTION_BUILD_ENV, EXPO_PUBLIC_FOLDER: 'none' },
      preferLocal: true,
    },
  );
}

const [entryPoint, platform = 'web'] = process.argv.slice(2);
void (platform === 'web' ? exportWebForTests(entryPoint as EntryPoint) : exportProductionNative(platform));
