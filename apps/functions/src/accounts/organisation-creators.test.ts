import { expect, test } from 'vitest';
import { isOrganisationCreator } from './organisation-creators';

test.each([
  [undefined, 'boss@plant.test', false],
  ['', '', false],
  ['Boss@Plant.test, other@plant.test', 'boss@plant.test', true],
  ['boss@plant.test', 'bigboss@plant.test', false],
  ['@plant.test', 'anyone@plant.test', true],
  ['@plant.test', 'anyone@otherplant.test', false],
  ['@plant.test', 'anyone@plant.test.example', false],
])('with ORGANISATION_CREATORS=%j, %j gives %s', (setting, email, expected) => {
  expect(isOrganisationCreator({ ORGANISATION_CREATORS: setting }, email)).toBe(expected);
});
