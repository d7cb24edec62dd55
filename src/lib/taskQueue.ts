type EnqueueTask = <Result>(task: () => Result | Promise<Result>) => Promise<Result>;

/** Returns a function that runs each task after the earlier ones have resolved or rejected. */
export function createTaskQueue(): EnqueueTask {
  let queueTail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = queueTail.then(task);
    queueTail = Promise.allSettled([result]).then(() => undefined);
    return result;
  };
}
