/** Returns an array that receives every SQL statement run from now on. */
export function recordStatements({ sqlite }) {
  const statements = [];
  sqlite.onStatement = (sql) => statements.push(sql);
  return statements;
}

export function countCommits(statements) {
  return statements.filter((sql) => sql === 'COMMIT').length;
}

/** Makes every statement that matches `pattern` fail as on a full disk. */
export function failStatements({ sqlite }, pattern) {
  sqlite.onStatement = (sql) => {
    if (pattern.test(sql)) throw new Error('database or disk is full');
  };
}
