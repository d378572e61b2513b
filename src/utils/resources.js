/** Resolves to the result of `task(resource)`, and closes `resource` whether or not it throws. */
export async function closeAfterTask(resource, task) {
  try {
    return await task(resource);
  } finally {
    await resource.close();
  }
}
