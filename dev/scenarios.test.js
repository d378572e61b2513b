import { getMemberQuota } from '../src/services/subscription/memberLimit';
import { openRegister } from '../src/services/register';
import { checkEntitlement } from '../src/services/subscription/subscription';
import { createTestPlatform } from '../tests/support/testPlatform';
import { createPersistentBilling } from './persistentBilling';
import { loadScenario } from './scenarios';

function createMemoryStorage() {
  const items = new Map();
  return { getItem: (key) => items.get(key), setItem: (key, value) => items.set(key, value) };
}

test.each([
  ['empty', { isSubscribed: false, memberCount: 0 }],
  ['demo', { isSubscribed: true, memberCount: 60 }],
  ['free', { isSubscribed: false, memberCount: 10 }],
  ['lapsed', { isSubscribed: false, memberCount: 60 }],
])('the %s scenario survives a reload and its launch check', async (name, expectedQuota) => {
  const storage = createMemoryStorage();
  const platform = createTestPlatform({ billing: createPersistentBilling({ storage }) });
  await loadScenario(platform, name);

  const reloadedPlatform = { ...platform, billing: createPersistentBilling({ storage }) };
  await loadScenario(reloadedPlatform, null);
  const context = await openRegister(reloadedPlatform);
  await checkEntitlement(context);

  expect(await getMemberQuota(context)).toMatchObject(expectedQuota);
});
