import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { DEMO_PASSWORD } from '../../dev/seed/emulator-client';

/** Strings that survive minification and occur only in dev/. */
const DEV_MARKERS = [DEMO_PASSWORD, 'founders.test', 'Demo Technician', 'Demo SSO', 'DEV_FILE_STORE_URL'];

function readFiles(directory: string, namePattern: RegExp) {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((path) => namePattern.test(path) && !path.startsWith('node_modules'))
    .map((path) => readFileSync(join(directory, path), 'utf8'))
    .join('\n');
}

test('every marker still occurs in dev/', () => {
  const devSource = readFiles('dev', /\.tsx?$/);
  expect(DEV_MARKERS.filter((marker) => !devSource.includes(marker))).toEqual([]);
});

describe.each([
  'apps/mobile/dist/test-web',
  'apps/mobile/dist/test-android',
  'apps/mobile/dist/test-ios',
  'apps/functions/dist/deploy',
])('%s', (directory) => {
  const bundle = readFiles(directory, /\.m?js$/);

  test('contains the product', () => {
    expect(bundle.includes('accounts.requestSignInCode')).toBe(true);
  });

  test('contains no stand-in or test login', () => {
    expect(DEV_MARKERS.filter((marker) => bundle.includes(marker))).toEqual([]);
  });
});
