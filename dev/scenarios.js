import { DATABASE_NAME } from '../src/db/connection';
import { openRegister } from '../src/services/register';
import { seedDemoClub } from './demo/seedDemoClub';

const SEED_BY_SCENARIO = { empty: null, demo: seedDemoClub };

/**
 * Replaces the stored register with `scenario`. A null `scenario` keeps the stored register, or
 * loads the demo when there is none.
 */
export async function loadScenario(platform, scenario) {
  if (scenario === null && (await platform.sqlite.hasDatabase(DATABASE_NAME))) return;
  const seedRegister = SEED_BY_SCENARIO[scenario ?? 'demo'];
  if (seedRegister === undefined) {
    throw new RangeError(
      `scenario must be one of ${Object.keys(SEED_BY_SCENARIO)}, received ${scenario}`,
    );
  }

  await platform.sqlite.deleteDatabase(DATABASE_NAME);
  const context = await openRegister(platform);
  await seedRegister?.(context);
  await context.database.close();
}
