import { FREE_MEMBER_LIMIT } from '../src/config/subscription';
import { setPasscode } from '../src/services/lock/passcode';
import { eraseRegister, openRegister } from '../src/services/register';
import { getPortrait } from './browser/portraits';
import { seedClubWithPhotos } from './demo/seedClubWithPhotos';
import { seedCrowdedClub } from './demo/seedCrowdedClub';
import { seedDemoClub } from './demo/seedDemoClub';
import {
  LARGE_REGISTER,
  seedSyntheticRegister,
  TYPICAL_REGISTER,
} from './demo/seedSyntheticRegister';

const DEMO_PASSCODE = '1234';

async function seedLockedClub(context, options) {
  await seedDemoClub(context, options);
  await setPasscode(context, { passcode: DEMO_PASSCODE });
}

async function seedUnreadableClub(context, options) {
  await seedDemoClub(context, options);
  await context.platform.keyStore.deleteKey();
}

// `seedRegister` receives the other properties as its options.
const SCENARIOS = {
  empty: { isSubscribed: false },
  demo: { seedRegister: seedDemoClub, isSubscribed: true },
  free: { seedRegister: seedDemoClub, isSubscribed: false, memberCount: FREE_MEMBER_LIMIT },
  lapsed: { seedRegister: seedDemoClub, isSubscribed: false },
  locked: { seedRegister: seedLockedClub, isSubscribed: true },
  recovery: { seedRegister: seedUnreadableClub, isSubscribed: true },
  photos: { seedRegister: seedClubWithPhotos, isSubscribed: true, createPhoto: getPortrait },
  crowded: { seedRegister: seedCrowdedClub, isSubscribed: true, createPhoto: getPortrait },
  typical: { seedRegister: seedSyntheticRegister, isSubscribed: true, ...TYPICAL_REGISTER },
  large: {
    seedRegister: seedSyntheticRegister,
    isSubscribed: true,
    ...LARGE_REGISTER,
    createPhoto: getPortrait,
  },
};

/**
 * Replaces the stored register and the fake store's entitlement with those of `scenarioName`. Null
 * keeps both, or loads the demo when there is no register.
 */
export async function loadScenario(platform, scenarioName) {
  if (scenarioName === null && (await platform.sqlite.listDatabaseNames()).length > 0) return;
  const scenario = SCENARIOS[scenarioName ?? 'demo'];
  if (scenario === undefined) {
    throw new RangeError(
      `scenario must be one of ${Object.keys(SCENARIOS)}, received ${scenarioName}`,
    );
  }

  const { seedRegister, ...options } = scenario;
  platform.billing.setEntitlement(options.isSubscribed);
  await eraseRegister({ platform });
  const context = await openRegister(platform);
  await seedRegister?.(context, options);
  await context.database.close();
}
