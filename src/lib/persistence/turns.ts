let lastTask: Promise<unknown> = Promise.resolve();

/** All of storage shares one queue, so that no write falls into the middle of an import. */
export function inTurn<Result>(task: () => Promise<Result>): Promise<Result> {
  const result = lastTask.then(task);
  lastTask = result.catch(() => undefined);
  return result;
}

export function succeeds(write: Promise<void>): Promise<boolean> {
  return write.then(
    () => true,
    () => false,
  );
}
