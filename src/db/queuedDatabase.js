function createExecutor(connection) {
  return {
    exec: (sql) => connection.exec(sql),
    run: (sql, parameters = []) => connection.run(sql, parameters),
    all: (sql, parameters = []) => connection.all(sql, parameters),
    get: async (sql, parameters = []) => (await connection.all(sql, parameters))[0] ?? null,
  };
}

async function rollBackTransaction(executor) {
  try {
    await executor.exec('ROLLBACK');
  } catch (error) {
    // SQLite has already rolled back after a full disk or an I/O error.
    if (!error.message.includes('no transaction is active')) throw error;
  }
}

async function runTransaction(executor, task) {
  await executor.exec('BEGIN IMMEDIATE');
  try {
    const result = await task(executor);
    await executor.exec('COMMIT');
    return result;
  } catch (error) {
    await rollBackTransaction(executor);
    throw error;
  }
}

/**
 * Puts `connection` behind one first-in, first-out queue. `transaction` and `read` hold the queue
 * for their whole task, which must use the executor it is given: the database itself would deadlock.
 */
export function createQueuedDatabase(connection) {
  const executor = createExecutor(connection);
  let queueTail = Promise.resolve();

  function enqueueTask(task) {
    const result = queueTail.then(task);
    queueTail = Promise.allSettled([result]);
    return result;
  }

  return {
    exec: (sql) => enqueueTask(() => executor.exec(sql)),
    run: (sql, parameters) => enqueueTask(() => executor.run(sql, parameters)),
    all: (sql, parameters) => enqueueTask(() => executor.all(sql, parameters)),
    get: (sql, parameters) => enqueueTask(() => executor.get(sql, parameters)),
    read: (task) => enqueueTask(() => task(executor)),
    transaction: (task) => enqueueTask(() => runTransaction(executor, task)),
    close: () => enqueueTask(() => connection.close()),
  };
}
