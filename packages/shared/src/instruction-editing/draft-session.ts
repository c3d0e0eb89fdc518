import { AppError, computeBackoffMs } from '../core';
import {
  applyPatch,
  createPatch,
  type Draft,
  type DraftPatch,
  type InstructionContent,
} from '../instructions';
import { EditHistory } from './edit-history';
import { mergeContents, type Side } from './merge';

const SAVE_DELAY_MS = 700;

interface SaveRequest {
  version: number;
  revision: number;
  saveId: string;
  patch: DraftPatch;
}

/** Local edits and their inverse. `reverse` rebuilds the merge base after a restart. */
export interface UnsavedEdits {
  patch: DraftPatch;
  reverse: DraftPatch;
}

export interface DraftPorts {
  read: () => Promise<Draft | null>;
  save: (save: SaveRequest) => Promise<{ revision: number; editedAt: number }>;
  /** Writes unsaved edits to device storage. Null clears them. */
  persistUnsavedEdits: (edits: UnsavedEdits | null) => void;
  generateId: () => string;
}

export type SaveStatus =
  | { kind: 'saved'; at: number }
  | { kind: 'saving' }
  | { kind: 'failed'; error: unknown }
  | { kind: 'conflict'; theirs: Draft; conflicts: string[] }
  /** Someone published or discarded the draft. */
  | { kind: 'closed' };

export interface DraftState {
  version: number;
  content: InstructionContent;
  status: SaveStatus;
  canUndo: boolean;
  canRedo: boolean;
  /** The last other author whose edits were merged in. */
  mergedFrom: string | null;
}

/** An open draft. It autosaves edits, merges remote revisions, and pauses on a merge conflict. */
export class DraftSession {
  private state: DraftState;
  private history = new EditHistory<InstructionContent>();
  private readonly listeners = new Set<() => void>();
  /** A save with no response is retried with the same `saveId`, so it cannot conflict with itself. */
  private pendingSave: { save: SaveRequest; content: InstructionContent } | null = null;
  private newestRevision: number;
  private failureCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private queue: Promise<void> = Promise.resolve();

  constructor(
    private base: Draft,
    private readonly ports: DraftPorts,
    unsavedEdits: UnsavedEdits | null = null,
  ) {
    const { version, content, revision, editedAt } = base;
    const status: SaveStatus = { kind: 'saved', at: editedAt };
    this.newestRevision = revision;
    this.state = { version, content, status, canUndo: false, canRedo: false, mergedFrom: null };
    if (!unsavedEdits) return;
    this.base = { ...base, content: applyPatch(content, unsavedEdits.reverse) };
    this.updateState({ content: applyPatch(this.base.content, unsavedEdits.patch) });
    if (this.mergeRemoteDraft(base, null)) this.updateState({ mergedFrom: null });
    this.scheduleSync(0);
  }

  readonly getState = (): DraftState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  edit(
    change: (content: InstructionContent) => InstructionContent,
    coalescingKey: string | null = null,
  ): void {
    this.history.recordEdit(this.state.content, coalescingKey);
    this.setContent(change(this.state.content));
  }

  navigateHistory(direction: 'undo' | 'redo'): void {
    this.setContent(this.history.navigate(direction, this.state.content));
  }

  /** Reports the server's latest `revision`, or null once the draft is published or discarded. */
  handleRemoteRevision(revision: number | null): void {
    this.newestRevision = Math.max(this.newestRevision, revision ?? Infinity);
    if (this.newestRevision > this.base.revision) this.scheduleSync(0);
  }

  resolveConflict(preferredSide: Side): void {
    if (this.state.status.kind !== 'conflict') return;
    this.mergeRemoteDraft(this.state.status.theirs, preferredSide);
    this.scheduleSync(0);
  }

  /** Saves immediately. Resolves to the stored draft, or null if the current content is not saved. */
  async flush(): Promise<Draft | null> {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.persistUnsavedEdits();
    await (this.queue = this.queue.then(() => this.sync()));
    return this.state.status.kind === 'saved' ? this.base : null;
  }

  private get isHalted(): boolean {
    return this.state.status.kind === 'conflict' || this.state.status.kind === 'closed';
  }

  private updateState(fields: Partial<DraftState>): void {
    this.state = { ...this.state, ...fields, canUndo: this.history.canUndo, canRedo: this.history.canRedo };
    this.listeners.forEach((listener) => listener());
  }

  private setContent(content: InstructionContent): void {
    const { status } = this.state;
    this.updateState({ content, status: status.kind === 'saved' ? { kind: 'saving' } : status });
    this.scheduleSync(SAVE_DELAY_MS);
  }

  /** Throttles rather than debounces, so continuous typing is saved too. */
  private scheduleSync(delayMs: number): void {
    this.timer ??= setTimeout(() => void this.flush(), delayMs);
  }

  private persistUnsavedEdits(): void {
    const [saved, current] = [this.base.content, this.state.content];
    this.ports.persistUnsavedEdits(
      saved === current ? null : { patch: createPatch(saved, current), reverse: createPatch(current, saved) },
    );
  }

  /** Three-way merges `theirs`. With a null `preferredSide`, a conflict only sets the status. */
  private mergeRemoteDraft(theirs: Draft, preferredSide: Side | null): boolean {
    const { content, conflicts } =
      this.state.content === this.base.content
        ? { content: theirs.content, conflicts: [] }
        : mergeContents(this.base.content, this.state.content, theirs.content, preferredSide ?? 'mine');
    if (!preferredSide && conflicts.length > 0) {
      this.updateState({ status: { kind: 'conflict', theirs, conflicts } });
      return false;
    }
    this.base = theirs;
    // Undoing past a merge would revert the other author's edits.
    this.history = new EditHistory();
    this.updateState({
      content,
      version: theirs.version,
      status: { kind: 'saving' },
      mergedFrom: theirs.editedByName,
    });
    return true;
  }

  private async fetchRemoteDraft(): Promise<void> {
    const expectedRevision = this.newestRevision;
    const theirs = await this.ports.read();
    if (this.newestRevision === expectedRevision) this.newestRevision = theirs?.revision ?? 0;
    if (!theirs) this.updateState({ status: { kind: 'closed' } });
    else if (theirs.revision !== this.base.revision) this.mergeRemoteDraft(theirs, null);
  }

  private async saveLocalEdits(): Promise<void> {
    const { version, revision, content: saved } = this.base;
    const current = this.state.content;
    const { save, content } = (this.pendingSave ??= {
      save: { version, revision, saveId: this.ports.generateId(), patch: createPatch(saved, current) },
      content: current,
    });
    try {
      this.base = { ...this.base, ...(await this.ports.save(save)), content };
      this.pendingSave = null;
    } catch (error) {
      if (!(error instanceof AppError) || error.kind === 'unavailable' || error.kind === 'internal')
        throw error;
      this.pendingSave = null;
      if (error.kind !== 'aborted') throw error;
      this.newestRevision = Infinity;
    }
  }

  private async sync(): Promise<void> {
    const isBehind = (): boolean => this.newestRevision > this.base.revision;
    try {
      if (this.pendingSave) await this.saveLocalEdits();
      do {
        if (!this.isHalted && isBehind()) await this.fetchRemoteDraft();
        if (this.isHalted) return;
        if (this.state.content !== this.base.content) await this.saveLocalEdits();
      } while (isBehind());
      this.failureCount = 0;
      // Edits made during the save have scheduled their own sync.
      const isSaved = this.state.content === this.base.content;
      this.updateState({ status: isSaved ? { kind: 'saved', at: this.base.editedAt } : { kind: 'saving' } });
      this.persistUnsavedEdits();
    } catch (error) {
      this.updateState({ status: { kind: 'failed', error } });
      // With no subscriber the editor is closed; the edits stay in device storage until it reopens.
      if (this.listeners.size > 0) this.scheduleSync(computeBackoffMs(++this.failureCount, 8000));
    }
  }
}
