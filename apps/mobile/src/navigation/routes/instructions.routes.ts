import type { Routes } from '../route.types';

export type InstructionsParams = {
  Instructions: undefined;
  InstructionDetail: { instructionId: string };
  InstructionEditor: { instructionId: string };
  Runs:
    | {
        assetId?: string;
        instructionId?: string;
        technicianId?: string;
        runState?: string;
        outOfRange?: boolean;
      }
    | undefined;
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
  InstructionDetail: {
    path: 'instructions/:instructionId',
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
  Runs: {
    path: 'runs',
    title: 'common.tabs.instructions',
    tab: 'Instructions',
    load: async () => () => null,
  },
  Runner: {
    path: 'runs/:runId',
    title: 'instructions.runner.title',
    tab: 'Instructions',
    load: async () => (await import('../../screens/instructions/RunnerScreen')).RunnerScreen,
  },
  RunSummary: {
    path: 'runs/:runId/summary',
    title: 'instructions.summary.title',
    tab: 'Instructions',
    load: async () => (await import('../../screens/instructions/RunSummaryScreen')).RunSummaryScreen,
  },
};
