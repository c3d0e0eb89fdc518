import { rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { bundleFunctions } from './bundle';

const resolveLocalPath = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

await rm(resolveLocalPath('dist/deploy'), { recursive: true, force: true });
await bundleFunctions(resolveLocalPath('index.ts'), resolveLocalPath('dist/deploy'));
