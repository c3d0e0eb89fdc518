import { splitSearchWords, type User } from '../core';
import type { PresenceState } from './presence';

export interface Contact {
  id: string;
  user: User;
  presence: PresenceState;
  lastSeen: number | null;
  /** One of `user.skills` matches the asset type. */
  hasMatchingSkill: boolean;
}

const PRESENCE_ORDER: Record<PresenceState, number> = { online: 0, busy: 1, offline: 2 };
const MIN_STEM_LENGTH = 3;

/** Strips plural suffixes, so that the skill "Pumps" matches the asset type "Centrifugal pump". */
export function getWordStems(text: string): string[] {
  return splitSearchWords(text)
    .map((word) => word.replace(/^(.{3,}?)(ies|y|e?s+(es)?|e|ات|ة)$/u, '$1'))
    .filter((stem) => stem.length >= MIN_STEM_LENGTH && stem !== 'and');
}

export function isSkillMatch(skill: string, assetType: string): boolean {
  const assetStems = getWordStems(assetType);
  return getWordStems(skill).some((stem) => assetStems.includes(stem));
}

/** Sorts by skill match, then presence, then name. */
export function rankContacts(contacts: readonly Contact[]): Contact[] {
  return [...contacts].sort(
    (a, b) =>
      Number(b.hasMatchingSkill) - Number(a.hasMatchingSkill) ||
      PRESENCE_ORDER[a.presence] - PRESENCE_ORDER[b.presence] ||
      a.user.name.localeCompare(b.user.name),
  );
}

/** Skills that match `assetType` first, then the rest by frequency. */
export function selectTopSkills(users: readonly User[], assetType: string, maxCount: number): string[] {
  const counts = new Map<string, number>();
  for (const skill of users.flatMap(({ skills }) => skills)) counts.set(skill, (counts.get(skill) ?? 0) + 1);
  const getWeight = ([skill, count]: [string, number]): number =>
    (isSkillMatch(skill, assetType) ? users.length : 0) + count;
  return [...counts]
    .sort((a, b) => getWeight(b) - getWeight(a) || a[0].localeCompare(b[0]))
    .slice(0, maxCount)
    .map(([skill]) => skill);
}
