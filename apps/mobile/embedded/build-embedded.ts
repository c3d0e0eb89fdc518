import { existsSync } from 'node:fs';
import { cp, mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join, resolve } from 'node:path';
import { build, type Plugin } from 'esbuild';
import type { EmbedConfig } from './embed.types';

const NATIVE_PAGES_DIRECTORY = join(__dirname, '../assets/embedded');

const inlineScripts: Plugin = {
  name: 'inline-scripts',
  setup(plugin) {
    plugin.onLoad({ filter: /\.m?[jt]s$/ }, async ({ path, suffix }) =>
      suffix === '?inline' ? { contents: await bundleScript(path, 'iife'), loader: 'text' } : null,
    );
  },
};

async function bundleScript(entry: string, format: 'esm' | 'iife'): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [entry],
    format,
    bundle: true,
    minify: true,
    write: false,
    target: 'es2022',
    logLevel: 'error',
    plugins: [inlineScripts],
  });
  return outputFiles.map(({ text }) => text).join('');
}

function wrapInHtmlPage(script: string): string {
  return `<!doctype html>
<html><head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1,maximum-scale=1">
<style>html,body{height:100%;margin:0;overflow:hidden}</style></head>
<body><script type="module">${script}</script></body></html>`;
}

async function writeOutputFile(path: string, content: string | Uint8Array): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, content);
}

/** Builds the `public` directory of `projectDirectory`, and the native app's WebView pages. */
export async function buildEmbedded(projectDirectory: string): Promise<void> {
  const publicDirectory = join(projectDirectory, 'public');
  await rm(publicDirectory, { recursive: true, force: true });
  const directoryNames = (await readdir(__dirname)).filter((directoryName) =>
    existsSync(join(__dirname, directoryName, 'embed.ts')),
  );

  for (const directoryName of directoryNames) {
    const resolveSource = (path: string): string => resolve(__dirname, directoryName, path);
    const { embed } = createRequire(__filename)(resolveSource('embed.ts')) as { embed: EmbedConfig };
    for (const [target, entry] of Object.entries(embed.scripts ?? {})) {
      await writeOutputFile(
        join(publicDirectory, target),
        await bundleScript(resolveSource(entry), target.endsWith('.mjs') ? 'esm' : 'iife'),
      );
    }
    for (const [target, file] of Object.entries(embed.files ?? {})) {
      await cp(resolveSource(file), join(publicDirectory, target), { recursive: true });
    }
    for (const [target, generateContent] of Object.entries(embed.generatedFiles ?? {})) {
      await writeOutputFile(join(publicDirectory, target), await generateContent());
    }
    if (embed.page) {
      const page = wrapInHtmlPage(await bundleScript(resolveSource(embed.page), 'esm'));
      await writeOutputFile(join(NATIVE_PAGES_DIRECTORY, `${directoryName}.html`), page);
      if (embed.pageOnWeb)
        await writeOutputFile(join(publicDirectory, 'embedded', `${directoryName}.html`), page);
    }
  }
}
