import { AppError } from '../core';
import type { StepChunk } from './instruction.types';
import { INSTRUCTION_LIMITS, countStoredBytes } from './limits';
import type { Step } from './step.schema';

export function buildChunkPath(versionId: string, index: number): string {
  return `instructionSteps/${versionId}_${index}`;
}

/** Splits steps into groups that each fit one document. There is always at least one group. */
export function chunkSteps(steps: readonly Step[]): Step[][] {
  let chunk: Step[] = [];
  const chunks = [chunk];
  let chunkBytes = 0;
  let totalBytes = 0;
  for (const step of steps) {
    const bytes = countStoredBytes(step);
    if (bytes > INSTRUCTION_LIMITS.chunkBytes) {
      throw new AppError('invalid-argument', 'instructions.errors.stepTooLarge', { step: step.order });
    }
    if (chunkBytes + bytes > INSTRUCTION_LIMITS.chunkBytes) {
      chunks.push((chunk = []));
      chunkBytes = 0;
    }
    chunk.push(step);
    chunkBytes += bytes;
    totalBytes += bytes;
  }
  if (totalBytes > INSTRUCTION_LIMITS.versionBytes) {
    throw new AppError('invalid-argument', 'instructions.errors.tooLarge');
  }
  return chunks;
}

/** Returns null unless every chunk is present, so a partial instruction is never run. */
export function joinChunks(chunks: readonly StepChunk[]): Step[] | null {
  if (chunks.length !== chunks[0]?.chunkCount) return null;
  return [...chunks].sort((a, b) => a.index - b.index).flatMap((chunk) => chunk.steps);
}
