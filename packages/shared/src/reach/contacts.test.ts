import { describe, expect, test } from 'vitest';
import {
  getWordStems,
  isSkillMatch,
  rankContacts,
  selectTopSkills,
  type Contact,
  type PresenceState,
} from '.';
import { buildSearchTokens, type User } from '../core';

describe.each([
  ['Pumps', 'Centrifugal pump'],
  ['valves', 'Control Valve'],
  ['Batteries', 'Battery bank'],
  ['Presses', 'Hydraulic press'],
  ['Gearboxes', 'Gearbox'],
  ['Fans', 'Fan'],
  ['Gas', 'Gas turbine'],
  ['مضخات', 'مضخة'],
])('the skill %s and the asset type %s', (skill, assetType) => {
  test('match', () => expect(isSkillMatch(skill, assetType)).toBe(true));

  test('share a search token', () => {
    expect(getWordStems(assetType).some((stem) => buildSearchTokens(skill).includes(stem))).toBe(true);
  });
});

test.each([
  ['Electrical', 'Pump'],
  ['Pressure', 'Press'],
  ['Health and safety', 'Pick and place'],
  ['Pumps', ''],
])('the skill %s does not match the asset type "%s"', (skill, assetType) => {
  expect(isSkillMatch(skill, assetType)).toBe(false);
});

test('contacts are ranked by skill match, then by presence', () => {
  const buildContact = (id: string, presence: PresenceState, hasMatchingSkill: boolean): Contact => ({
    id,
    user: { name: id } as User,
    presence,
    hasMatchingSkill,
    lastSeen: null,
  });
  const contacts = [
    buildContact('A', 'offline', false),
    buildContact('B', 'online', false),
    buildContact('C', 'busy', true),
    buildContact('D', 'online', true),
  ];
  expect(rankContacts(contacts).map(({ id }) => id)).toEqual(['D', 'C', 'B', 'A']);
});

test('a matching skill ranks above a more frequent one', () => {
  const users = [{ skills: ['Controls', 'Pumps'] }, { skills: ['Controls', 'Welding'] }] as User[];
  expect(selectTopSkills(users, 'Pump', 2)).toEqual(['Pumps', 'Controls']);
});
