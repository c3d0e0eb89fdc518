import type { Ports } from '../stack/addresses';
import { seedAssets } from './assets';
import { DEMO_PASSWORD, getEmulatorAdmin } from './emulator-client';
import { seedInstructions } from './instructions';
import { seedDemoVideo, seedKnowledge } from './knowledge';
import { seedMarks } from './marks';
import { createPlant, PERSONS, type Plant } from './plant';
import { seedReach } from './reach';

export async function seedDemoRecords(plant: Plant): Promise<void> {
  for (const seed of [seedAssets, seedInstructions, seedKnowledge, seedReach, seedMarks]) await seed(plant);
}

/** Seeds the emulators once. Later starts preserve the existing data. */
export async function seedDemo(ports: Ports): Promise<void> {
  // The `empty` organisation is created last, so its existence marks a completed seed.
  if ((await getEmulatorAdmin(ports).db.doc('organisations/empty').get()).exists) return;
  console.log('Filling the demo plant…');
  const plant = await createPlant({ orgId: 'demo', ports });
  await seedDemoRecords(plant);
  await seedDemoVideo(plant);
  await createPlant({ orgId: 'empty', name: 'Empty Organisation', ports });
}

export function describeLogins(): string {
  return [
    `Logins, all with the password ${DEMO_PASSWORD}`,
    '',
    `  ${'Demo plant'.padEnd(26)}Empty organisation`,
    ...PERSONS.map((person) => `  ${`${person}@demo.test`.padEnd(26)}${person}@empty.test`),
    '',
    'To found a new organisation, ask for a sign-in code as anyone@founders.test.',
  ].join('\n');
}
