const MAX_UNDO_DEPTH = 100;

/** Undo and redo over immutable values. Consecutive edits with the same `coalescingKey` undo as one. */
export class EditHistory<Value> {
  private undoStack: Value[] = [];
  private redoStack: Value[] = [];
  private coalescingKey: string | null = null;

  get canUndo(): boolean {
    return this.undoStack.length > 0;
  }

  get canRedo(): boolean {
    return this.redoStack.length > 0;
  }

  recordEdit(before: Value, coalescingKey: string | null): void {
    if (coalescingKey === null || coalescingKey !== this.coalescingKey)
      this.undoStack = [...this.undoStack.slice(1 - MAX_UNDO_DEPTH), before];
    this.redoStack = [];
    this.coalescingKey = coalescingKey;
  }

  navigate(direction: 'undo' | 'redo', current: Value): Value {
    const [from, to] =
      direction === 'undo' ? [this.undoStack, this.redoStack] : [this.redoStack, this.undoStack];
    const target = from.pop();
    if (target === undefined) return current;
    to.push(current);
    this.coalescingKey = null;
    return target;
  }
}
