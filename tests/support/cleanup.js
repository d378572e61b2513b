const cleanupTasks = [];

export function registerCleanup(task) {
  cleanupTasks.push(task);
}

/** Runs the registered tasks, latest first. */
export async function runCleanup() {
  while (cleanupTasks.length > 0) await cleanupTasks.pop()();
}
