import type { AssetRef } from '../assets';
import type { ChapterDetails, ExtractedField, SourceLocation } from './knowledge.schema';

export const KNOWLEDGE_KINDS = ['doc', 'video', 'image'] as const;
export type KnowledgeKind = (typeof KNOWLEDGE_KINDS)[number];

export type KnowledgeState = 'processing' | 'review' | 'published' | 'failed';

export type FileFormat = 'pdf' | 'docx' | 'text' | 'image' | 'video';

/** A paragraph of a document, or a line of a transcript. */
export interface Passage extends SourceLocation {
  text: string;
  isHeading: boolean;
}

/** `title` is empty for a chapter without speech. */
export interface Chapter extends ChapterDetails {
  thumbnailKey: string | null;
}

/** A video frame of a call with its annotations rendered onto it. */
export interface MarkedFrame {
  storageKey: string;
  /** Null when the frame was annotated outside the recording. */
  startSec: number | null;
  /** The joined text annotations. */
  caption: string;
}

export type FailureReason =
  | 'encrypted'
  | 'damaged'
  | 'mislabelled'
  | 'unknownEncoding'
  | 'empty'
  | 'tooLarge'
  | 'tooLong'
  | 'tooManyPixels'
  | 'tooManyPages'
  | 'tooManyScans'
  | 'tooMuchText'
  | 'missing'
  | 'interrupted';

export type JobStage = 'queued' | 'extracting' | 'transcribing' | 'finishing';

export interface ProcessingJob {
  /** Changes on every retry, so that a task of an earlier job is ignored. */
  id: string;
  /** The number of workers that have claimed the job. Only the latest may store a result. */
  attemptCount: number;
  stage: JobStage;
  /** From 0 to 1. */
  progress: number;
  heartbeatAt: number;
}

/** The call that an item was saved from. */
export interface CallOrigin {
  callId: string;
  /** The storage key of the recording, or null for a call that has only annotated frames. */
  recordingKey: string | null;
  frames: { frameCaptureId: string; startSec: number | null }[];
}

/** `knowledgeItems/{id}`, written only by the server. */
export interface KnowledgeItem {
  id: string;
  orgId: string;
  schemaVersion: 1;
  title: string;
  kind: KnowledgeKind;
  format: FileFormat;
  state: KnowledgeState;
  /** Incremented by every edit. Publishing names the revision that the author reviewed. */
  revision: number;
  fileName: string;
  storageKey: string;
  /** An H.264 copy of the video, or null when the original plays on every platform. */
  playbackKey: string | null;
  thumbnailKey: string | null;
  pageCount: number | null;
  durationSec: number | null;
  assetIds: string[];
  assets: AssetRef[];
  suggestedAssets: AssetRef[];
  /** `text` is an excerpt; the full text is in `knowledgeChunks`. */
  extracted: { fields: ExtractedField[]; text: string };
  chapters: Chapter[];
  /** The first location of each chunk, so that a client fetches only the chunks that it displays. */
  chunkStarts: SourceLocation[];
  origin: CallOrigin | null;
  frames: MarkedFrame[];
  job: ProcessingJob | null;
  failure: FailureReason | null;
  /** Tokens of the title, tags and keywords, for searching the device's cache offline. */
  searchTokens: string[];
  createdBy: string;
  createdByName: string;
  createdAt: number;
  updatedAt: number;
}

/** `knowledgeChunks/{itemId}_{index}`, written only by the server and readable by the item's readers. */
export interface KnowledgeChunk {
  id: string;
  orgId: string;
  itemId: string;
  index: number;
  passages: Passage[];
}

/** The target of a step's source link or of a search result. */
export interface KnowledgeLink extends SourceLocation {
  itemId: string;
  title: string;
}

export interface Snippet extends SourceLocation {
  parts: { text: string; isMatch: boolean }[];
}

export type KnowledgeSummary = Pick<
  KnowledgeItem,
  'id' | 'title' | 'kind' | 'state' | 'thumbnailKey' | 'pageCount' | 'durationSec' | 'assets'
>;

export interface SearchHit extends KnowledgeSummary {
  snippets: Snippet[];
}
