import { TODAY } from '../../../tests/support/testPlatform';
import { createClassFixture, seedFinishedRoll } from '../../../tests/support/testRegister';
import { updateSettings } from '../../db/settings';
import { addDays } from '../../utils/dates';
import { getBackupReminder } from './backupReminder';
import { getTimestamp } from '../clock';

async function createContextWithRoll() {
  const { context, sessionKey, memberIds } = await createClassFixture({ names: ['Inès Aubert'] });
  await seedFinishedRoll(context, sessionKey, { [memberIds[0]]: 'present' });
  return context;
}

const getReminderAfter = (context, dayCount) =>
  getBackupReminder(context, { today: addDays(TODAY, dayCount) });

test('gives no reminder before the first roll', async () => {
  const { context } = await createClassFixture();

  expect(await getReminderAfter(context, 365)).toBeNull();
});

test.each([
  [6, null],
  [7, { backupAgeDays: null }],
])('without a backup, %i days after the first roll gives %j', async (dayCount, expected) => {
  expect(await getReminderAfter(await createContextWithRoll(), dayCount)).toEqual(expected);
});

test.each([
  [29, null],
  [30, { backupAgeDays: 30 }],
])('%i days after a backup gives %j', async (dayCount, expected) => {
  const context = await createContextWithRoll();
  await updateSettings(context.database, { lastBackupAt: getTimestamp(context) });

  expect(await getReminderAfter(context, dayCount)).toEqual(expected);
});
