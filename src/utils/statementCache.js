/**
 * Keeps one prepared statement per SQL text, since compiling a roll's statements costs as much as
 * running them. Values are always bound, so the texts are few. Calls must not overlap.
 */
export function createStatementCache({ prepareStatement, finalizeStatement }) {
  const statementBySql = new Map();

  return {
    /** Resolves to `execute(statement)`. A statement that fails is discarded. */
    async executeStatement(sql, execute) {
      const statement = statementBySql.get(sql) ?? (await prepareStatement(sql));
      statementBySql.set(sql, statement);
      try {
        return await execute(statement);
      } catch (error) {
        statementBySql.delete(sql);
        await finalizeStatement(statement);
        throw error;
      }
    },

    async finalizeStatements() {
      const statements = [...statementBySql.values()];
      statementBySql.clear();
      for (const statement of statements) await finalizeStatement(statement);
    },
  };
}
