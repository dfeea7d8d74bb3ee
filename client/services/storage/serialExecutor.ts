type SerialExecutor = (task: () => Promise<void>) => Promise<void>;

/** Starts each task once the previous one has settled. */
export function createSerialExecutor(): SerialExecutor {
  let previousTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = previousTask.then(task);
    previousTask = Promise.allSettled([result]);
    return result;
  };
}
