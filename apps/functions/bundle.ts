import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { isBuiltin } from 'node:module';
import { join } from 'node:path';
import { build } from 'esbuild';

/**
 * Builds a self-contained functions package: workspace packages are inlined, and the external
 * npm packages are listed in its package.json at their locked versions.
 */
export async function bundleFunctions(entry: string, outdir: string): Promise<void> {
  const { metafile, outputFiles } = await build({
    entryPoints: { index: entry },
    outdir,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    metafile: true,
    write: false,
    plugins: [
      {
        name: 'npm-packages-stay-outside',
        setup: (plugin) =>
          plugin.onResolve({ filter: /^[^./]/ }, ({ path, kind }) =>
            kind === 'entry-point' || path.startsWith('@nearhand/') ? null : { external: true },
          ),
      },
    ],
  });

  const imported = Object.values(metafile.outputs).flatMap(({ imports }) =>
    imports.filter(({ external }) => external).map(({ path }) => path),
  );
  // Model files are found with `resolve('package/…')` and never imported.
  const resolved = outputFiles.flatMap(({ text }) => text.match(/(?<=resolve\(\s*["`])[@\w][^"`$]*/g) ?? []);
  const dependencies = await readLockedVersions([...imported, ...resolved]);
  const manifest = {
    name: 'nearhand-functions',
    private: true,
    type: 'module',
    main: 'index.js',
    engines: { node: '22' },
    dependencies,
  };

  await mkdir(outdir, { recursive: true });
  await writeFile(join(outdir, 'package.json'), JSON.stringify(manifest, null, 2));
  // By default, the install script of onnxruntime-node downloads CUDA libraries.
  await writeFile(join(outdir, '.npmrc'), 'onnxruntime-node-install=skip\n');
  await Promise.all(outputFiles.map(({ path, contents }) => writeFile(path, contents)));
}

async function readLockedVersions(specifiers: string[]): Promise<Record<string, string>> {
  const lock = await readFile(new URL('../../package-lock.json', import.meta.url), 'utf8');
  const { packages } = JSON.parse(lock) as { packages: Record<string, { version: string }> };
  const names = specifiers
    .filter((path) => !isBuiltin(path))
    .map((path) => path.split('/', path.startsWith('@') ? 2 : 1).join('/'));
  const workspacePrefixes = [
    'apps/functions/',
    'packages/recognition/',
    'packages/media/',
    'packages/shared/',
    '',
  ];
  return Object.fromEntries(
    [...new Set(names)].sort().flatMap((name) => {
      const locked = workspacePrefixes
        .map((prefix) => packages[`${prefix}node_modules/${name}`])
        .find(Boolean);
      return locked ? [[name, locked.version]] : [];
    }),
  );
}
