export const KNOWLEDGE_KINDS = ['doc', 'video', 'image'] as const;
export type KnowledgeKind = (typeof KNOWLEDGE_KINDS)[number];

export type KnowledgeState = 'processing' | 'review' | 'published' | 'failed';

export type FileFormat = 'pdf' | 'docx' | 'text' | 'image' | 'video';

export const FIELD_NAMES = [
  'tag',
  'maker',
  'model',
  'serial',
  'power',
  'voltage',
  'speed',
  'rating',
  'partNumber',
  'limit',
] as const;
export type FieldName = (typeof FIELD_NAMES)[number];

/** A place in an item: a page of a document, or a second of a video. */
export interface Place {
  page: number | null;
  startSec: number | null;
}

export interface ExtractedField extends Place {
  name: FieldName;
  /** What a rating or a limit is of, in the source's words. */
  label: string | null;
  value: string;
}

/** A paragraph of a document, or a line of a transcript. */
export interface Passage extends Place {
  text: string;
  heading: boolean;
}

export interface Chapter {
  startSec: number;
  title: string;
  keywords: string[];
  thumbnailKey: string | null;
}

/** A frame of a call with the marks that were drawn on it. */
export interface MarkedFrame {
  storageKey: string;
  /** Null when it was drawn while nothing was being recorded. */
  startSec: number | null;
  /** The words of its text marks. */
  caption: string;
}

export type FailureReason =
  | 'encrypted'
  | 'damaged'
  | 'mislabelled'
  | 'empty'
  | 'tooLarge'
  | 'tooLong'
  | 'tooManyPages'
  | 'tooManyScans'
  | 'tooMuchText'
  | 'missing'
  | 'interrupted';

export type JobStage = 'queued' | 'reading' | 'listening' | 'watching' | 'finishing';

export interface Job {
  /** Changes whenever a worker takes the job, so that only the latest one can store its result. */
  claim: string;
  stage: JobStage;
  /** From 0 to 1. */
  progress: number;
  aliveAt: number;
}

export interface AssetLink {
  id: string;
  tag: string;
  name: string;
}

/** `knowledgeItems/{id}`, written only by the server. */
export interface KnowledgeItem {
  id: string;
  orgId: string;
  title: string;
  kind: KnowledgeKind;
  format: FileFormat;
  state: KnowledgeState;
  /** Counts changes to what an author can edit, so that two of them never overwrite each other. */
  revision: number;
  fileName: string;
  storageKey: string;
  /** A copy of a video that every phone can play and seek in. */
  playbackKey: string | null;
  thumbnailKey: string | null;
  pageCount: number | null;
  durationSec: number | null;
  assetIds: string[];
  assets: AssetLink[];
  suggestedAssets: AssetLink[];
  /** `text` is the opening; the whole text is in `knowledgeChunks`. */
  extracted: { fields: ExtractedField[]; text: string };
  chapters: Chapter[];
  /** Where each chunk begins, so that a reader fetches only the one it shows. */
  chunkStarts: Place[];
  callId: string | null;
  frames: MarkedFrame[];
  job: Job | null;
  failure: FailureReason | null;
  /** Title, tags and keywords: enough to search the device's cache without a connection. */
  searchTokens: string[];
  createdBy: string;
  createdByName: string;
  createdAt: number;
  updatedAt: number;
}

/** `knowledgeChunks/{itemId}_{index}`, written only by the server and readable by whoever may read the item. */
export interface KnowledgeChunk {
  id: string;
  orgId: string;
  itemId: string;
  index: number;
  passages: Passage[];
}

/** What a step or a search result opens. */
export interface KnowledgeLink extends Place {
  itemId: string;
  title: string;
}

export interface Snippet extends Place {
  parts: { text: string; match: boolean }[];
}

export interface SearchHit {
  itemId: string;
  title: string;
  kind: KnowledgeKind;
  state: KnowledgeState;
  snippets: Snippet[];
}
