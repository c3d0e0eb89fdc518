import { z } from 'zod';
import { normalizeText, idSchema } from '../core';
import { INSTRUCTION_LIMITS } from './limits';
import type { Step } from './step.schema';

export type InstructionState = 'draft' | 'published' | 'archived';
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
  /** A new draft's revisions start above this, so a save made against a discarded draft can never match. */
  discardedRevision: number;
  /** The organisation-wide number of its latest publish, archive or restore; 0 until first published. */
  catalogSequence: number;
  /** See `getInstructionScope`. */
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
  /** Incremented by each save, for optimistic concurrency control. */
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
  /** The version of the stored step format. */
  formatVersion: 1;
  published: boolean;
  index: number;
  chunkCount: number;
  steps: Step[];
}

export function buildVersionId(instructionId: string, version: number): string {
  return `${instructionId}_v${version}`;
}

const ANY_ASSET_SCOPE = 'any';

/** Encodes the asset or asset type as one value, which is matched against `getAssetScopes`. */
export function getInstructionScope({
  assetId,
  assetType,
}: Pick<InstructionDetails, 'assetId' | 'assetType'>): string {
  if (assetId) return `asset:${assetId}`;
  return assetType ? `type:${normalizeText(assetType).trim()}` : ANY_ASSET_SCOPE;
}

/** The scopes that match `asset`, most specific first. */
export function getAssetScopes(asset: { id: string; type: string | null }): string[] {
  const assetScope = getInstructionScope({ assetId: asset.id, assetType: null });
  return [
    ...new Set([assetScope, getInstructionScope({ assetId: null, assetType: asset.type }), ANY_ASSET_SCOPE]),
  ];
}

export function pickDetails({ title, assetId, assetTag, assetType }: InstructionDetails): InstructionDetails {
  return { title, assetId, assetTag, assetType };
}
