import type { BoardItem } from '../marks';

export const RUN_STATES = ['in_progress', 'completed', 'aborted'] as const;
export type RunState = (typeof RUN_STATES)[number];

/** Yes or no, a number, or null on a step that asks for neither. */
export type AnswerValue = boolean | number | null;

/** Where a value came from, when it was taken from the asset's sensor and not typed. */
export interface SensorSource {
  deviceId: string;
  metric: string;
  at: number;
}

/** One visit to a step. A loop or Back visits a step again, and every visit stays in the record. */
export interface Answer {
  stepId: string;
  value: AnswerValue;
  note: string | null;
  captureIds: string[];
  outOfRange: boolean;
  sensor: SensorSource | null;
  /** Set by Back. The answer leaves the active path but stays in the audit record. */
  superseded: boolean;
  shownAt: number;
  at: number;
}

/** What has been entered on the current step and is not confirmed yet. */
export interface Entry {
  choice: boolean | null;
  /** A number as it was typed. */
  text: string;
  note: string;
  sensor: SensorSource | null;
}

/** `runs/{id}`, written only by its technician, and frozen once finished. */
export interface Run {
  id: string;
  orgId: string;
  instructionId: string;
  instructionTitle: string;
  version: number;
  stepCount: number;
  assetId: string | null;
  assetTag: string | null;
  assetName: string | null;
  technicianId: string;
  technicianName: string;
  state: RunState;
  /** Null once completed. An aborted run keeps the step that it stopped at. */
  currentStepId: string | null;
  currentStepOrder: number;
  stepShownAt: number;
  entry: Entry;
  answers: Answer[];
  /** What the technician drew over each step's whiteboard, by step id. */
  boards: Record<string, BoardItem[]>;
  /** True if any answer, superseded or not, was out of range. */
  outOfRange: boolean;
  abortReason: string | null;
  /** Incremented by every change, so copies are ordered without relying on clocks. */
  revision: number;
  startedAt: number;
  finishedAt: number | null;
}
