import { z } from 'zod';
import { normalizeText, idSchema } from '../core';
import { INSTRUCTION_LIMITS } from './limits';
import type { Step } from './step.schema';

export const INSTRUCTION_STATES = ['published', 'draft', 'archived'] as const;
export type InstructionState = (typeof INSTRUCTION_STATES)[number];
export type InstructionSource = 'manual' | 'import' | 'generated';

/** With neither an asset nor a type, an instruction can be run on any asset. */
export const instructionDetailsSchema = z.strictObject({
  title: z.string().trim().min(1).max(INSTRUCTION_LIMITS.titleLength),
  assetId: idSchema.nullable(),
  assetTag: z.string().max(200).nullable(),
  assetType: z.string().trim().min(1).max(200).nullable(),
});
export type InstructionDetails = z.infer<typeof instructionDetailsSchema>;

/** What an author edits. */
export interface InstructionContent {
  details: InstructionDetails;
  steps: Step[];
}

/**
 * `instructions/{id}`, written only by the server. It describes the version in use, or the first draft
 * until that is published. The steps are in `instructionSteps`.
 */
export interface Instruction extends InstructionDetails {
  id: string;
  orgId: string;
  version: number;
  state: InstructionState;
  source: InstructionSource;
  stepCount: number;
  /** The one open draft, if any. */
  draftVersion: number | null;
  hasDraft: boolean;
  /** See `scopeOf`. */
  scope: string;
  searchTokens: string[];
  updatedAt: number;
}

/** `instructionVersions/{versionId}`. Once published, it and its steps never change. */
export interface InstructionVersion extends InstructionDetails {
  id: string;
  orgId: string;
  instructionId: string;
  version: number;
  published: boolean;
  /** Counts the saves of a draft. A save names the revision that it builds on. */
  revision: number;
  stepCount: number;
  editedByName: string;
  editedAt: number;
  publishedByName: string | null;
  publishedAt: number | null;
}

/** `instructionSteps/{versionId}_{index}`: some of a version's steps, in order. */
export interface StepChunk {
  id: string;
  orgId: string;
  instructionId: string;
  version: number;
  published: boolean;
  index: number;
  chunkCount: number;
  steps: Step[];
}

export function versionId(instructionId: string, version: number): string {
  return `${instructionId}_v${version}`;
}

const ANY_ASSET = 'any';

/** What an instruction is for, as one value, so that one query finds everything that fits an asset. */
export function scopeOf({ assetId, assetType }: Pick<InstructionDetails, 'assetId' | 'assetType'>): string {
  if (assetId) return `asset:${assetId}`;
  return assetType ? `type:${normalizeText(assetType).trim()}` : ANY_ASSET;
}

/** The scopes that fit an asset, the closest first. */
export function scopesFor(asset: { id: string; type: string | null }): string[] {
  const own = scopeOf({ assetId: asset.id, assetType: null });
  return [...new Set([own, scopeOf({ assetId: null, assetType: asset.type }), ANY_ASSET])];
}

export function detailsOf({ title, assetId, assetTag, assetType }: InstructionDetails): InstructionDetails {
  return { title, assetId, assetTag, assetType };
}
