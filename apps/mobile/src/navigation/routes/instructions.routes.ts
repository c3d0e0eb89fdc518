import { EDITOR_ROLES } from '@nearhand/shared/core';
import type { Routes } from '../route.types';

type VersionParams = { instructionId: string; version: number };

export type InstructionsParams = {
  Instructions: undefined;
  InstructionImport: undefined;
  InstructionDetail: { instructionId: string };
  InstructionEditor: { instructionId: string };
  InstructionChanges: VersionParams;
  InstructionPreview: VersionParams;
  InstructionStatistics: VersionParams;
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
    load: async () => (await import('../../screens')).InstructionsScreen,
  },
  InstructionImport: {
    path: 'instructions/import',
    roles: EDITOR_ROLES,
    title: 'instructions.import.title',
    tab: 'Instructions',
    load: async () => (await import('../../screens')).InstructionImportScreen,
  },
  InstructionDetail: {
    path: 'instructions/:instructionId',
    title: 'instructions.record.instruction',
    tab: 'Instructions',
    load: async () => (await import('../../screens')).InstructionDetailScreen,
  },
  InstructionEditor: {
    path: 'instructions/:instructionId/edit',
    roles: EDITOR_ROLES,
    title: 'instructions.editor.title',
    tab: 'Instructions',
    load: async () => (await import('../../screens')).InstructionEditorScreen,
  },
  InstructionChanges: {
    path: 'instructions/:instructionId/versions/:version',
    parse: { version: Number },
    title: 'instructions.changes.title',
    tab: 'Instructions',
    load: async () => (await import('../../screens')).InstructionChangesScreen,
  },
  InstructionPreview: {
    path: 'instructions/:instructionId/versions/:version/try',
    parse: { version: Number },
    title: 'instructions.preview.title',
    tab: 'Instructions',
    load: async () => (await import('../../screens')).InstructionPreviewScreen,
  },
  InstructionStatistics: {
    path: 'instructions/:instructionId/versions/:version/statistics',
    parse: { version: Number },
    title: 'instructions.statistics.title',
    tab: 'Instructions',
    load: async () => (await import('../../screens')).InstructionStatisticsScreen,
  },
  Runs: {
    path: 'runs',
    parse: { outOfRange: (text) => text === 'true' || undefined },
    title: 'instructions.runs.title',
    tab: 'Instructions',
    load: async () => (await import('../../screens')).RunsScreen,
  },
  Runner: {
    path: 'runs/:runId',
    title: 'instructions.runner.title',
    tab: 'Instructions',
    load: async () => (await import('../../screens')).RunnerScreen,
  },
  RunSummary: {
    path: 'runs/:runId/summary',
    title: 'instructions.summary.title',
    tab: 'Instructions',
    load: async () => (await import('../../screens')).RunSummaryScreen,
  },
};
