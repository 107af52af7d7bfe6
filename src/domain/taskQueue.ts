/** Returns a function that runs each task after the earlier ones have settled. */
export function createTaskQueue() {
  let tail: Promise<unknown> = Promise.resolve();
  return <Result>(task: () => Promise<Result>) => {
    const result = tail.then(task, task);
    tail = result;
    return result;
  };
}
