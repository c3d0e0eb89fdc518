import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { expect, test } from 'vitest';

const directory = process.env.PRODUCTION_FUNCTIONS_DIRECTORY!;

test.each(readdirSync(directory).filter((name) => name.endsWith('.js')))(
  '%s loads with only the dependencies that the deployed package.json lists',
  (fileName) => {
    const { status, stderr } = spawnSync(process.execPath, [fileName], {
      cwd: directory,
      env: { ...process.env, GCLOUD_PROJECT: 'demo-nearhand', METADATA_SERVER_DETECTION: 'none' },
      encoding: 'utf8',
    });
    expect(status, stderr).toBe(0);
  },
);
