/** Runs asynchronous tasks one at a time, in the order they were added. */
export function createTaskQueue() {
  let lastTask = Promise.resolve();

  return {
    runTask(task) {
      const result = lastTask.then(task);
      // The caller handles a rejection through `result`.
      lastTask = result.catch(() => {});
      return result;
    },

    /** Resolves when the tasks added so far have settled. */
    waitForTasks: () => lastTask,
  };
}
