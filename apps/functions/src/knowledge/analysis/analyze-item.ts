import { extractFields } from '@nearhand/recognition/procedures';
import type { KnowledgeItem } from '@nearhand/shared/knowledge';
import type { Analysis, AnalysisDependencies, ProgressReporter } from './analysis.types';
import { analyzeFile } from './analyze-file';
import { importCallMedia } from './import-call-media';
import { findMentionedAssets } from './mentioned-assets';

/** Computes everything that the review screen shows. It writes files, but no Firestore document. */
export async function analyzeItem(
  dependencies: AnalysisDependencies,
  item: KnowledgeItem,
  reportProgress: ProgressReporter,
): Promise<Analysis> {
  const frames = item.origin ? await importCallMedia(dependencies, item, item.origin) : [];
  const { passages, nameplateFields, itemFields } = await analyzeFile(
    dependencies.files,
    item,
    reportProgress,
  );

  const titlePassage = { text: item.title, isHeading: true, page: null, startSec: null };
  const mentions = await findMentionedAssets(dependencies.db, item.orgId, [...passages, titlePassage]);
  const tagFields = mentions
    .map(({ field }) => field)
    .filter(({ page, startSec }) => page !== null || startSec !== null);
  return {
    passages,
    itemFields: {
      ...itemFields,
      frames,
      suggestedAssets: mentions.map(({ asset }) => asset),
      extracted: { ...item.extracted, fields: extractFields(passages, [...nameplateFields, ...tagFields]) },
    },
  };
}
