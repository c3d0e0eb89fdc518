import { createNotConfiguredError } from '@nearhand/shared/core';

/** The operator's settings by name; docs/deployment.md lists them. */
export type Settings = Readonly<Record<string, string | undefined>>;

export function requireSetting(settings: Settings, name: string): string {
  const value = settings[name]?.trim();
  if (!value) throw createNotConfiguredError(name);
  return value;
}

/** Resolves `path` against `APP_URL`. The native app handles the same URLs as deep links. */
export function buildAppUrl(settings: Settings, path: string): string {
  return new URL(path, requireSetting(settings, 'APP_URL')).href;
}
