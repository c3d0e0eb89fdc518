import { randomUUID } from 'node:crypto';
import { extractSpokenProcedure, extractWrittenProcedures } from '@nearhand/recognition/procedures';
import type { Language } from '@nearhand/shared/i18n';
import { createTranslator } from '@nearhand/shared/translator';
import { countStoredBytes } from '@nearhand/shared/instructions';
import {
  getChapterTitle,
  KNOWLEDGE_LIMITS,
  type IllustratedStep,
  type KnowledgeItem,
  type Passage,
  type Procedure,
  type SuggestedStep,
  type Suggestion,
} from '@nearhand/shared/knowledge';
import type { FileStore } from '@nearhand/shared/offline';
import { writeItemFile } from '../item-files';
import { withLocalCopy } from './local-copy';
import { renderStepStills, type StillSource } from './step-stills';

/** A suggestion is one Firestore document, which is limited to 1 MiB. */
const MAX_PROCEDURE_BYTES = 900_000;

function extractProcedures(
  item: KnowledgeItem,
  passages: readonly Passage[],
  language: Language,
): Procedure[] {
  if (item.format !== 'video')
    return extractWrittenProcedures(passages).slice(0, KNOWLEDGE_LIMITS.suggestionCount);
  if (passages.length + item.chapters.length === 0) return [];
  const t = createTranslator(language);
  const chapters = item.chapters.map((chapter, index) => ({
    ...chapter,
    title: getChapterTitle(chapter, index, t),
  }));
  return [extractSpokenProcedure(passages, chapters)];
}

async function illustrateSteps(
  source: StillSource,
  steps: readonly SuggestedStep[],
): Promise<IllustratedStep[]> {
  const stills = await renderStepStills(source, steps);
  const keysByStill = new Map<Uint8Array | null | undefined, string | null>();
  for (const still of new Set(stills))
    keysByStill.set(still, await writeItemFile(source.files, source.item, `${randomUUID()}.jpg`, still));
  return steps.map((step, index) => ({ ...step, stillKey: keysByStill.get(stills[index]) ?? null }));
}

/** Builds suggestions from the item's current `passages`, and stores a still for each step. */
export async function buildSuggestions(
  files: FileStore,
  item: KnowledgeItem,
  passages: readonly Passage[],
  language: Language,
): Promise<Suggestion[]> {
  const procedures = extractProcedures(item, passages, language).filter(
    (procedure) => countStoredBytes(procedure) <= MAX_PROCEDURE_BYTES,
  );
  if (procedures.length === 0) return [];
  return withLocalCopy(files, item.playbackKey ?? item.storageKey, async (path) => {
    const suggestions: Suggestion[] = [];
    for (const [rank, { title, steps }] of procedures.entries()) {
      suggestions.push({
        id: randomUUID(),
        orgId: item.orgId,
        itemId: item.id,
        itemRevision: item.revision,
        rank,
        title: title?.slice(0, KNOWLEDGE_LIMITS.titleLength) ?? item.title,
        steps: await illustrateSteps({ files, item, passages, path }, steps),
        instructionId: null,
      });
    }
    return suggestions;
  });
}
