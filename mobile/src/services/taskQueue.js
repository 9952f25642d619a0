/** Returns `enqueueTask(task)`, which runs async tasks one at a time in call order and returns each task's promise. */
export function createTaskQueue() {
  let lastTask = Promise.resolve();
  return (task) => {
    lastTask = lastTask.then(task, task);
    return lastTask;
  };
}
