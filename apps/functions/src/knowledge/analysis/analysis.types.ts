import type { ExtractedField, JobStage, KnowledgeItem, Passage } from '@nearhand/shared/knowledge';
import type { ServerDependencies } from '../../core/dependencies';

export type AnalysisDependencies = Pick<ServerDependencies, 'db' | 'files'>;

/** `progress` is the completed fraction of the whole job. */
export type ProgressReporter = (stage: JobStage, progress: number) => void;

export interface Analysis {
  passages: Passage[];
  itemFields: Partial<KnowledgeItem>;
}

export interface FileAnalysis extends Analysis {
  nameplateFields: ExtractedField[];
}
