import { searchWords, type User } from '../core';
import type { PresenceState } from './presence';

export interface Contact {
  user: User;
  presence: PresenceState;
  lastSeen: number | null;
  /** One of their skills names this kind of asset. */
  fits: boolean;
}

const PRESENCE_ORDER: Record<PresenceState, number> = { online: 0, busy: 1, offline: 2 };
const SHORTEST_STEM = 3;

/** "Pumps" is a skill and "Centrifugal pump" a type, so both are compared without a plural's ending. */
export function wordStems(text: string): string[] {
  return searchWords(text)
    .map((word) => word.replace(/^(.{3,}?)(ies|y|e?s+(es)?|e|ات|ة)$/u, '$1'))
    .filter((stem) => stem.length >= SHORTEST_STEM && stem !== 'and');
}

export function skillFits(skill: string, assetType: string): boolean {
  const wanted = wordStems(assetType);
  return wordStems(skill).some((stem) => wanted.includes(stem));
}

/** Those who know the machine first, and among equals those who can answer now. */
export function rankContacts(contacts: readonly Contact[]): Contact[] {
  return [...contacts].sort(
    (a, b) =>
      Number(b.fits) - Number(a.fits) ||
      PRESENCE_ORDER[a.presence] - PRESENCE_ORDER[b.presence] ||
      a.user.name.localeCompare(b.user.name),
  );
}

/** The skills worth a filter chip: those that fit the asset, then the commonest. */
export function leadingSkills(users: readonly User[], assetType: string, most: number): string[] {
  const counts = new Map<string, number>();
  for (const skill of users.flatMap(({ skills }) => skills)) counts.set(skill, (counts.get(skill) ?? 0) + 1);
  const weight = ([skill, count]: [string, number]): number => (skillFits(skill, assetType) ? users.length : 0) + count;
  return [...counts]
    .sort((a, b) => weight(b) - weight(a) || a[0].localeCompare(b[0]))
    .slice(0, most)
    .map(([skill]) => skill);
}
