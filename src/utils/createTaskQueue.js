/**
 * Returns a function that runs asynchronous tasks one at a time, in call order.
 * A rejection reaches only the caller of that task.
 */
export const createTaskQueue = () => {
  let lastTask = Promise.resolve();
  return runTask => {
    const result = lastTask.then(runTask);
    lastTask = result.catch(() => {});
    return result;
  };
};
