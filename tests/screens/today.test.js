import { screen } from '@testing-library/react-native';
import { createHoliday } from '../../src/services/sessions/holidays';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';
import { emitAppState } from '../support/securityScreens';
import { failStatements } from '../support/statements';
import { TODAY } from '../support/testPlatform';
import { createClassFixture, createTestContext, seedClass } from '../support/testRegister';
import { LAST_WEEK, NEXT_WEEK } from '../support/timetable';

test('lists the sessions of the day chosen in the date strip', async () => {
  const { context } = await createClassFixture();
  await seedClass(context, { names: [], activity: { name: 'Baby gym' }, slot: { weekday: 6 } });
  await renderApp(context);

  await pressControl('Saturday 13 March, 1 session', 'tab');

  expect(await screen.findByText('Baby gym')).toBeOnTheScreen();
  expect(screen.queryByText('Judo U12')).toBeNull();
});

test('moves to the new date at midnight', async () => {
  const { context } = await createClassFixture();
  await renderApp(context);
  await screen.findByText('Wednesday 10 March');

  context.platform.clock.setNow('2027-03-11T00:00');
  await advanceTime(60_000);

  expect(await screen.findByText('Thursday 11 March')).toBeOnTheScreen();
});

test('uses French when it is the first supported device language', async () => {
  await renderApp(await createTestContext({ locale: { listLanguages: () => ['br', 'fr', 'en'] } }));

  expect(await screen.findByText('Créez votre premier cours')).toBeOnTheScreen();
  expect(screen.getByText('Mercredi 10 mars')).toBeOnTheScreen();
});

test('opens the calendar on a second tap of a day', async () => {
  const { context } = await createClassFixture();
  await renderApp(context);

  await pressControl('Saturday 13 March, 0 sessions', 'tab');
  await pressControl('Saturday 13 March, 0 sessions', 'tab');

  expect(await screen.findByRole('radio', { name: /^Saturday 13 March/ })).toBeChecked();
});

test('names the holiday that empties the day', async () => {
  const { context } = await createClassFixture();
  await createHoliday(context, { name: 'Half-term', startDate: TODAY, endDate: NEXT_WEEK });

  await renderApp(context);

  expect(await screen.findByText('Half-term')).toBeOnTheScreen();
});

describe('a roll not taken last week', () => {
  async function openOverdueRolls() {
    const { context } = await createClassFixture({ slot: { fromDate: LAST_WEEK } });
    await renderApp(context);
    await pressControl(/1 roll not taken/);
  }

  test('can be taken', async () => {
    await openOverdueRolls();

    await pressControl('Take the roll, Judo U12 · Wed 3 Mar');
    await pressControl('All present');
    await pressControl('Finish');

    expect(await screen.findByText('Up next')).toBeOnTheScreen();
    expect(screen.queryByText('1 roll not taken')).toBeNull();
  });

  test('can be cancelled', async () => {
    await openOverdueRolls();

    await pressControl('Cancel session, Judo U12 · Wed 3 Mar');
    await pressControl('Cancel this session');

    expect(await screen.findByText('All caught up')).toBeOnTheScreen();
  });
});

test('reports a failed read that has no error state of its own', async () => {
  const { context } = await createClassFixture();
  failStatements(context.platform, /AS presetStatus/);

  await renderApp(context);

  expect(await screen.findByText(/this screen may be incomplete/)).toBeOnTheScreen();
});

test('follows a change of the system language on return to the foreground', async () => {
  const context = await createTestContext();
  await renderApp(context);

  context.platform.locale.listLanguages = () => ['fr'];
  await emitAppState('active');

  expect(await screen.findByRole('tab', { name: 'Adhérents' })).toBeOnTheScreen();
});
