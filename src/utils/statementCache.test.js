import { createStatementCache } from './statementCache';

function createFixture() {
  const driver = { prepareStatement: jest.fn((sql) => ({ sql })), finalizeStatement: jest.fn() };
  return { ...driver, cache: createStatementCache(driver) };
}

test('prepares a repeated statement once', async () => {
  const { cache, prepareStatement } = createFixture();

  await cache.executeStatement('SELECT 1', jest.fn());
  await cache.executeStatement('SELECT 1', jest.fn());

  expect(prepareStatement).toHaveBeenCalledTimes(1);
});

test('prepares a statement again after it has failed', async () => {
  const { cache, prepareStatement } = createFixture();
  const execute = jest.fn().mockRejectedValueOnce(new Error('disk is full'));
  await expect(cache.executeStatement('SELECT 1', execute)).rejects.toThrow('disk is full');

  await cache.executeStatement('SELECT 1', execute);

  expect(prepareStatement).toHaveBeenCalledTimes(2);
});

test('finalizes each statement once', async () => {
  const { cache, finalizeStatement } = createFixture();
  await cache.executeStatement('SELECT 1', jest.fn());

  await cache.finalizeStatements();
  await cache.finalizeStatements();

  expect(finalizeStatement.mock.calls).toEqual([[{ sql: 'SELECT 1' }]]);
});
