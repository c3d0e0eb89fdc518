import { generateSuggestions, type KnowledgeItem, type Suggestion } from '@nearhand/shared/knowledge';
import { uploadKnowledge, waitUntilProcessed } from '../../dev/seed/knowledge';
import type { Plant } from '../../dev/seed/plant';

export const PROCEDURE_TEXT = '1. Close the suction valve.\n2. Remove the coupling guard.';

export async function createReviewItem(
  plant: Plant,
  content: Uint8Array | string = PROCEDURE_TEXT,
  fileName = 'Notes.txt',
): Promise<KnowledgeItem> {
  return waitUntilProcessed(plant, await uploadKnowledge(plant, fileName, content));
}

export async function listSuggestions({ db }: Plant, itemId: string): Promise<Suggestion[]> {
  const { docs } = await db.collection('knowledgeSuggestions').where('itemId', '==', itemId).get();
  return docs.map((snapshot) => snapshot.data() as Suggestion).sort((a, b) => a.rank - b.rank);
}

/** Generates the item's suggestions and returns the best one. */
export async function createSuggestion(plant: Plant, itemId: string): Promise<Suggestion> {
  await plant.invokeAs('author', generateSuggestions, { itemId });
  return (await listSuggestions(plant, itemId))[0]!;
}
