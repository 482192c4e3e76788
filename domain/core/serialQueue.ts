/** Returns a function that runs each `task` after the previous one has settled. */
export function createSerialQueue(): <Result>(task: () => Promise<Result>) => Promise<Result> {
  let previousResult: Promise<unknown> = Promise.resolve();
  return task => {
    const result = previousResult.then(task, task);
    previousResult = result;
    return result;
  };
}
