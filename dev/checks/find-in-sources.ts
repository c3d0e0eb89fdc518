import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const GENERATED_DIRECTORIES = ['node_modules', 'dist', 'public', 'android', 'ios'];

function listSourceFiles(directory: string): string[] {
  return readdirSync(directory, { withFileTypes: true }).flatMap((entry) => {
    const path = join(directory, entry.name);
    if (entry.isDirectory()) return GENERATED_DIRECTORIES.includes(entry.name) ? [] : listSourceFiles(path);
    return /(?<!\.test)\.tsx?$/.test(path) ? [path] : [];
  });
}

/** The distinct matches of the global `pattern` in the TypeScript under `directories`, tests aside, sorted. */
export function findInSources(directories: string[], pattern: RegExp): string[] {
  const matches = directories
    .flatMap(listSourceFiles)
    .flatMap((path) => readFileSync(path, 'utf8').match(pattern) ?? []);
  return [...new Set(matches)].sort();
}
