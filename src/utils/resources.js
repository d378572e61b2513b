/** Resolves to the result of `task(resource)`, and closes `resource` whether or not it throws. */
export async function closeAfterTask(resource, task) {
  try {
    return await task(resource);
  } finally {
    await resource.close();
  }
}

/** Like Promise.all, but rejects only once all have settled, so that none outlasts a cleanup. */
export async function waitForAll(promises) {
  await Promise.allSettled(promises);
  return Promise.all(promises);
}
