import type { Settings } from '../core/settings';

/** `ORGANISATION_CREATORS` lists addresses and `@domain` entries. When it is unset, nobody is allowed. */
export function isOrganisationCreator(settings: Settings, email: string): boolean {
  const entries = settings.ORGANISATION_CREATORS?.toLowerCase().match(/[^\s,;]+/g) ?? [];
  return entries.some((entry) => (entry.startsWith('@') ? email.endsWith(entry) : email === entry));
}
