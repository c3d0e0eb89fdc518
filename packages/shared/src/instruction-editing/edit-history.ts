const MOST_UNDOS = 100;

/** Undo and redo over immutable values. Edits in a row with one `gesture`, such as typing in one field, undo as one. */
export class EditHistory<Value> {
  private past: Value[] = [];
  private future: Value[] = [];
  private gesture: string | null = null;

  get canUndo(): boolean {
    return this.past.length > 0;
  }

  get canRedo(): boolean {
    return this.future.length > 0;
  }

  record(before: Value, gesture: string | null): void {
    if (gesture === null || gesture !== this.gesture)
      this.past = [...this.past.slice(1 - MOST_UNDOS), before];
    this.future = [];
    this.gesture = gesture;
  }

  travel(direction: 'undo' | 'redo', current: Value): Value {
    const [from, to] = direction === 'undo' ? [this.past, this.future] : [this.future, this.past];
    const target = from.pop();
    if (target === undefined) return current;
    to.push(current);
    this.gesture = null;
    return target;
  }
}
