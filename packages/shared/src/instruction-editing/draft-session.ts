import { AppError, backoffMs } from '../core';
import {
  applyPatch,
  patchBetween,
  type Draft,
  type DraftPatch,
  type InstructionContent,
} from '../instructions';
import { EditHistory } from './edit-history';
import { mergeContents, type Side } from './merge';

const SAVE_DELAY_MS = 700;

interface Save {
  version: number;
  revision: number;
  saveId: string;
  patch: DraftPatch;
}

/** Edits that the server does not have yet, with what they replaced, so that they can be merged after a restart. */
export interface UnsavedEdits {
  patch: DraftPatch;
  reverse: DraftPatch;
}

export interface DraftPorts {
  read: () => Promise<Draft | null>;
  save: (save: Save) => Promise<{ revision: number; editedAt: number }>;
  /** Keeps unsaved edits on the device. Null says that there are none. */
  keep: (edits: UnsavedEdits | null) => void;
  newId: () => string;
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

/** One author's open draft: it saves each change, takes in other authors' saves, and stops to ask when they clash. */
export class DraftSession {
  private state: DraftState;
  private history = new EditHistory<InstructionContent>();
  private readonly listeners = new Set<() => void>();
  /** A save whose reply never came is sent again as it was, so that it cannot clash with itself. */
  private unanswered: { save: Save; content: InstructionContent } | null = null;
  private newestRevision: number;
  private failures = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private queue: Promise<void> = Promise.resolve();

  constructor(
    private base: Draft,
    private readonly ports: DraftPorts,
    kept: UnsavedEdits | null = null,
  ) {
    const { version, content, revision, editedAt } = base;
    const status: SaveStatus = { kind: 'saved', at: editedAt };
    this.newestRevision = revision;
    this.state = { version, content, status, canUndo: false, canRedo: false, mergedFrom: null };
    if (!kept) return;
    this.base = { ...base, content: applyPatch(content, kept.reverse) };
    this.update({ content: applyPatch(this.base.content, kept.patch) });
    if (this.takeIn(base, null)) this.update({ mergedFrom: null });
    this.syncAfter(0);
  }

  readonly getState = (): DraftState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  edit(change: (content: InstructionContent) => InstructionContent, gesture: string | null = null): void {
    this.history.record(this.state.content, gesture);
    this.show(change(this.state.content));
  }

  travel(direction: 'undo' | 'redo'): void {
    this.show(this.history.travel(direction, this.state.content));
  }

  /** Call when the server's copy is seen at this revision, or with null when it is no longer a draft. */
  noticeRevision(revision: number | null): void {
    this.newestRevision = Math.max(this.newestRevision, revision ?? Infinity);
    if (this.newestRevision > this.base.revision) this.syncAfter(0);
  }

  resolveConflict(winner: Side): void {
    if (this.state.status.kind !== 'conflict') return;
    this.takeIn(this.state.status.theirs, winner);
    this.syncAfter(0);
  }

  /** Saves now. Gives the draft as the server holds it, or null if what is on screen could not be saved. */
  async flush(): Promise<Draft | null> {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.keepUnsaved();
    await (this.queue = this.queue.then(() => this.sync()));
    return this.state.status.kind === 'saved' ? this.base : null;
  }

  private get isHalted(): boolean {
    return this.state.status.kind === 'conflict' || this.state.status.kind === 'closed';
  }

  private update(fields: Partial<DraftState>): void {
    this.state = { ...this.state, ...fields, canUndo: this.history.canUndo, canRedo: this.history.canRedo };
    this.listeners.forEach((listener) => listener());
  }

  private show(content: InstructionContent): void {
    const { status } = this.state;
    this.update({ content, status: status.kind === 'saved' ? { kind: 'saving' } : status });
    this.syncAfter(SAVE_DELAY_MS);
  }

  /** A running timer is left alone, so that steady typing is saved too. */
  private syncAfter(delayMs: number): void {
    this.timer ??= setTimeout(() => void this.flush(), delayMs);
  }

  private keepUnsaved(): void {
    const [saved, shown] = [this.base.content, this.state.content];
    this.ports.keep(
      saved === shown ? null : { patch: patchBetween(saved, shown), reverse: patchBetween(shown, saved) },
    );
  }

  /** Merges the server's copy into this one. With no `winner`, a clash changes nothing and waits for the author. */
  private takeIn(theirs: Draft, winner: Side | null): boolean {
    const { content, conflicts } =
      this.state.content === this.base.content
        ? { content: theirs.content, conflicts: [] }
        : mergeContents(this.base.content, this.state.content, theirs.content, winner ?? 'mine');
    if (!winner && conflicts.length > 0) {
      this.update({ status: { kind: 'conflict', theirs, conflicts } });
      return false;
    }
    this.base = theirs;
    // Going back to an earlier copy would take the other author's work with it.
    this.history = new EditHistory();
    this.update({
      content,
      version: theirs.version,
      status: { kind: 'saving' },
      mergedFrom: theirs.editedByName,
    });
    return true;
  }

  private async fetchTheirs(): Promise<void> {
    const wanted = this.newestRevision;
    const theirs = await this.ports.read();
    if (this.newestRevision === wanted) this.newestRevision = theirs?.revision ?? 0;
    if (!theirs) this.update({ status: { kind: 'closed' } });
    else if (theirs.revision !== this.base.revision) this.takeIn(theirs, null);
  }

  private async sendMine(): Promise<void> {
    const { version, revision, content: saved } = this.base;
    const shown = this.state.content;
    const { save, content } = (this.unanswered ??= {
      save: { version, revision, saveId: this.ports.newId(), patch: patchBetween(saved, shown) },
      content: shown,
    });
    try {
      this.base = { ...this.base, ...(await this.ports.save(save)), content };
      this.unanswered = null;
    } catch (error) {
      if (!(error instanceof AppError) || error.kind === 'unavailable' || error.kind === 'internal')
        throw error;
      this.unanswered = null;
      if (error.kind !== 'aborted') throw error;
      this.newestRevision = Infinity;
    }
  }

  private async sync(): Promise<void> {
    const isBehind = (): boolean => this.newestRevision > this.base.revision;
    try {
      if (this.unanswered) await this.sendMine();
      do {
        if (!this.isHalted && isBehind()) await this.fetchTheirs();
        if (this.isHalted) return;
        if (this.state.content !== this.base.content) await this.sendMine();
      } while (isBehind());
      this.failures = 0;
      // Whatever was typed during the save has a timer of its own running.
      const isSaved = this.state.content === this.base.content;
      this.update({ status: isSaved ? { kind: 'saved', at: this.base.editedAt } : { kind: 'saving' } });
      this.keepUnsaved();
    } catch (error) {
      this.update({ status: { kind: 'failed', error } });
      // With the editor closed, the edits wait on the device until it is opened again.
      if (this.listeners.size > 0) this.syncAfter(backoffMs(++this.failures, 8000));
    }
  }
}
