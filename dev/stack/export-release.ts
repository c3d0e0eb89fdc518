// Exports the production entry for all three platforms, as input for the tests in test/release.
import execa from 'execa';
import { PRODUCTION_APP_DIRECTORY } from './environment';
import { exportWebForTests, getTestExportDirectory, PRODUCTION_BUILD_ENV } from './web-build';

async function exportAllPlatforms(): Promise<void> {
  await exportWebForTests('production');
  for (const platform of ['android', 'ios']) {
    const outputDirectory = getTestExportDirectory('production', platform);
    await execa(
      'expo',
      ['export', '--platform', platform, '--output-dir', outputDirectory, '--no-bytecode', '--no-minify'],
      { cwd: PRODUCTION_APP_DIRECTORY, env: PRODUCTION_BUILD_ENV, preferLocal: true },
    );
  }
}

void exportAllPlatforms();
