import type { Routes } from '../route.types';

export type InstructionsParams = {
  Instructions: undefined;
  InstructionEditor: { instructionId: string };
  Runner: { runId: string };
  RunSummary: { runId: string };
};

export const instructionsRoutes: Routes<InstructionsParams> = {
  Instructions: {
    path: 'instructions',
    title: 'common.tabs.instructions',
    tab: 'Instructions',
    load: async () => () => null,
  },
  InstructionEditor: {
    path: 'instructions/:instructionId/edit',
    title: 'common.tabs.instructions',
    tab: 'Instructions',
    load: async () => () => null,
  },
  Runner: {
    path: 'runs/:runId',
    title: 'common.tabs.instructions',
    tab: 'Instructions',
    load: async () => () => null,
  },
  RunSummary: {
    path: 'runs/:runId/summary',
    title: 'common.tabs.instructions',
    tab: 'Instructions',
    load: async () => () => null,
  },
};
