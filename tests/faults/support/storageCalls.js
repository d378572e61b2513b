/**
 * Routes every SQL statement and every change to a file or the key store through
 * `onCall(kind, runCall)`, which resolves to the call's result. `kind` is statement, commit, close
 * or file. Connections that are already open are not affected.
 */
export function interceptStorageCalls({ sqlite, photoStore, keyStore }, onCall) {
  function interceptMethods(adapter, methodNames, getKind) {
    for (const methodName of methodNames) {
      const original = adapter[methodName];
      adapter[methodName] = async (...parameters) =>
        onCall(getKind(...parameters), () => original(...parameters));
    }
  }

  const { openDatabase } = sqlite;
  sqlite.openDatabase = async (name) => {
    const connection = await openDatabase(name);
    const getStatementKind = (sql) => (sql === 'COMMIT' ? 'commit' : 'statement');
    interceptMethods(connection, ['exec', 'run', 'all'], getStatementKind);
    interceptMethods(connection, ['close'], () => 'close');
    return connection;
  };
  interceptMethods(sqlite, ['deleteDatabase'], () => 'file');
  interceptMethods(photoStore, ['writeFile', 'deleteFile'], () => 'file');
  interceptMethods(keyStore, ['writeKey', 'deleteKey'], () => 'file');
}

export const FULL_DISK_MESSAGE = 'database or disk is full';

/**
 * Returns `runWithFailure(callIndex, task)`, which fails that storage call of `task`. It resolves to
 * the settled result of `task`, or to null if `task` made too few calls to meet the failure.
 */
export function createFailureInjector(platform) {
  let remainingCallCount = Infinity;
  interceptStorageCalls(platform, (_kind, runCall) => {
    remainingCallCount -= 1;
    if (remainingCallCount === 0) throw new Error(FULL_DISK_MESSAGE);
    return runCall();
  });

  return async function runWithFailure(callIndex, task) {
    remainingCallCount = callIndex + 1;
    const [result] = await Promise.allSettled([task()]);
    const hasFailedCall = remainingCallCount <= 0;
    remainingCallCount = Infinity;
    if (hasFailedCall) return result;
    if (result.status === 'rejected') throw result.reason;
    return null;
  };
}
