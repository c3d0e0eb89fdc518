import { createStep, linkSequentially, NO_INPUT, type Step } from '@nearhand/shared/instructions';

/** Builds steps with ids `step-1`, `step-2`, … Each falls through to the next unless it sets `defaultNext`. */
export function buildSteps(fieldsByStep: Partial<Step>[]): Step[] {
  const steps = linkSequentially(fieldsByStep.map((_, index) => createStep({ id: `step-${index + 1}` })));
  return steps.map((step, index) => ({ ...step, ...fieldsByStep[index] }));
}

const YES_NO = { ...NO_INPUT, kind: 'yesno' } as const;
const PHOTO = { ...NO_INPUT, kind: 'photo' } as const;

export const BEARING_CHECK_STEPS = buildSteps([
  {
    title: 'Is the coupling guard in place?',
    body: 'All four bolts must be fitted and tight.',
    input: YES_NO,
  },
  {
    title: 'Measure the drive-end bearing temperature',
    body: 'Aim the thermometer at the housing, 10 cm away.',
    input: { kind: 'number', unit: '°C', min: 20, max: 80 },
    branches: [{ condition: 'answer > 80', gotoStepId: 'step-4' }],
  },
  {
    title: 'Top up the grease',
    body: 'Wipe the nipple clean, then give two strokes.',
    defaultNext: 'step-6',
  },
  { title: 'Open the bearing cover', body: 'Stop the pump and lock it out first. The housing is hot.' },
  { title: 'Photograph the bearing', body: 'Show the cage and the colour of the grease.', input: PHOTO },
  { title: 'Close up', body: 'Refit every cover, clear the tools away and remove your lock.' },
]);

export const COMPRESSOR_ROUND_STEPS = buildSteps([
  { title: 'Drain the receiver', body: 'Open the drain valve until only air comes out.' },
  {
    title: 'Read the outlet pressure',
    input: { kind: 'reading', unit: 'bar', min: 6.5, max: 7.5 },
    branches: [{ condition: 'answer ≥ 6.5 and answer ≤ 7.5', gotoStepId: 'step-4' }],
  },
  { title: 'Adjust the regulator', body: 'A quarter turn at a time.', defaultNext: 'step-2' },
  {
    title: 'Is the oil level between the marks?',
    input: YES_NO,
    branches: [{ condition: 'answer = yes', gotoStepId: null }],
  },
  { title: 'Top up the oil', body: 'Stop the compressor and vent it before you open the filler cap.' },
]);

export const LOCKOUT_STEPS = buildSteps([
  { title: 'Tell the operator', body: 'Say which machine will stop, and for how long.' },
  { title: 'Switch off and isolate', body: 'Isolate every supply: electrical, air, hydraulic and steam.' },
  { title: 'Photograph your lock and tag', input: PHOTO },
  {
    title: 'Does the machine stay still when you press Start?',
    input: YES_NO,
    branches: [{ condition: 'answer = no', gotoStepId: 'step-2' }],
  },
]);

export const BELT_TRACKING_STEPS = buildSteps([
  { title: 'Run the belt empty for two minutes' },
  { title: 'Measure the gap to the frame', input: { kind: 'number', unit: 'mm', min: 10, max: 30 } },
  { title: 'Turn the tail pulley adjuster', body: 'Tighten the side that the belt drifts towards.' },
]);
