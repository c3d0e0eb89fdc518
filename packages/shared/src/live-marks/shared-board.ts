import { AppError } from '../core';
import {
  BLANK_SHEET,
  combineUnsubscribes,
  createBoardDrawing,
  createBoardFile,
  getItemSheet,
  getSheetKey,
  MAX_CALL_BOARD_ITEMS,
  StrokeRecorder,
  whiteboardItemSchema,
  type BoardFileInput,
  type CallRecord,
  type Mark,
  type Unsubscribe,
  type WhiteboardItem,
} from '../marks';
import { createCallRecord, type CallContext } from './call-context';
import type { InputStream } from './input-stream';
import { ReplicatedRecords } from './replicated-records';
import type { ViewSync } from './view-sync';

/** The whiteboard of one call. */
export class SharedBoard {
  readonly records: ReplicatedRecords<WhiteboardItem>;
  readonly recorder: StrokeRecorder;
  /** A stroke belongs to the sheet that it began on, even if another participant turns the page meanwhile. */
  private activeStroke = { id: '', sheet: BLANK_SHEET };

  constructor(
    private readonly context: CallContext,
    private readonly view: ViewSync,
    private readonly input: InputStream,
  ) {
    this.records = new ReplicatedRecords(
      context,
      'marks.board',
      whiteboardItemSchema,
      context.stores.boardItems,
    );
    this.recorder = new StrokeRecorder({
      generateId: context.generateId,
      onFinish: (mark) => this.addDrawing(mark),
    });
  }

  startSync(): Unsubscribe {
    return combineUnsubscribes(
      this.records.startSync(),
      this.recorder.draft.subscribe(() => this.handleDraftChange()),
    );
  }

  /** Opens the file for everyone, adding it to the board unless it is already there. */
  showFile(input: BoardFileInput): void {
    const existing = this.records.items
      .get()
      .find(({ data }) => 'storageKey' in data && data.storageKey === input.storageKey);
    const record = this.createRecord(this.context.generateId());
    const file = existing ?? { ...record, ...createBoardFile(record.id, input, record) };
    if (existing || this.tryAddItem(file)) this.view.updateBoard({ isOpen: true, sheet: getItemSheet(file) });
  }

  private handleDraftChange(): void {
    const draft = this.recorder.draft.get();
    if (draft && draft.id !== this.activeStroke.id) {
      this.activeStroke = { id: draft.id, sheet: this.view.state.get().board.sheet };
    }
    this.input.sendDraft(draft, getSheetKey(this.activeStroke.sheet));
  }

  private addDrawing(mark: Mark): void {
    const record = this.createRecord(mark.id);
    this.tryAddItem({ ...record, ...createBoardDrawing(mark, this.activeStroke.sheet, record) });
  }

  private createRecord(id: string): CallRecord {
    return createCallRecord(this.context, id, this.records.getNextTimestamp());
  }

  /** Reports an error and returns false when the board holds `MAX_CALL_BOARD_ITEMS`. */
  private tryAddItem(item: WhiteboardItem): boolean {
    if (this.records.items.get().length >= MAX_CALL_BOARD_ITEMS) {
      this.context.onError(new AppError('resource-exhausted', 'marks.errors.boardFull'));
      return false;
    }
    this.records.addItem(item);
    return true;
  }
}
