/** Runs `task` while no other task with the same `key` is running. */
export type KeyedMutex = <Result>(key: string, task: () => Promise<Result>) => Promise<Result>;

/** Creates an in-process mutex that runs the tasks of each key in FIFO order. */
export function createKeyedMutex(): KeyedMutex {
  const queueTails = new Map<string, Promise<void>>();
  return (key, task) => {
    const result = (queueTails.get(key) ?? Promise.resolve()).then(task);
    const releaseKey = (): void => {
      if (queueTails.get(key) === tail) queueTails.delete(key);
    };
    const tail = result.then(releaseKey, releaseKey);
    queueTails.set(key, tail);
    return result;
  };
}
