/** Runs asynchronous tasks one at a time, in order. description names the queue in errors. */
export function createTaskQueue(description) {
  let lastTask = Promise.resolve();
  let isClosed = false;

  return {
    run(task) {
      const result = lastTask.then(() => {
        if (isClosed) {
          throw new Error(`The queue of the ${description} is closed.`);
        }
        return task();
      });
      lastTask = result.catch(() => {});
      return result;
    },

    /** Finishes the tasks already requested and rejects later ones. */
    async close() {
      await lastTask;
      isClosed = true;
      await lastTask;
    },
  };
}
