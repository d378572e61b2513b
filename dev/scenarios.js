import { FREE_MEMBER_LIMIT } from '../src/config/subscription';
import { DATABASE_NAME } from '../src/db/connection';
import { openRegister } from '../src/services/register';
import { seedDemoClub } from './demo/seedDemoClub';

// `seedRegister` receives the other properties as its options.
const SCENARIOS = {
  empty: { isSubscribed: false },
  demo: { seedRegister: seedDemoClub, isSubscribed: true },
  free: { seedRegister: seedDemoClub, isSubscribed: false, memberCount: FREE_MEMBER_LIMIT },
  lapsed: { seedRegister: seedDemoClub, isSubscribed: false },
};

/**
 * Replaces the stored register and the fake store's entitlement with those of `scenarioName`. Null
 * keeps both, or loads the demo when there is no register.
 */
export async function loadScenario(platform, scenarioName) {
  if (scenarioName === null && (await platform.sqlite.hasDatabase(DATABASE_NAME))) return;
  const scenario = SCENARIOS[scenarioName ?? 'demo'];
  if (scenario === undefined) {
    throw new RangeError(
      `scenario must be one of ${Object.keys(SCENARIOS)}, received ${scenarioName}`,
    );
  }

  const { seedRegister, ...options } = scenario;
  platform.billing.setEntitlement(options.isSubscribed);
  await platform.sqlite.deleteDatabase(DATABASE_NAME);
  const context = await openRegister(platform);
  await seedRegister?.(context, options);
  await context.database.close();
}
