export type SerialQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Creates a queue that runs tasks one at a time, in order. A rejection reaches only its caller. */
export function createSerialQueue(): SerialQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = Promise.allSettled([result]);
    return result;
  };
}
