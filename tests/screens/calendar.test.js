import { screen } from '@testing-library/react-native';
import { createHoliday } from '../../src/services/sessions/holidays';
import { createOneOffSession } from '../../src/services/sessions/oneOffSessions';
import { pickDateTime, pressControl, renderApp, typeText } from '../support/renderApp';
import { TODAY } from '../support/testPlatform';
import { createSeasonFixture, NEXT_WEEK } from '../support/timetable';

const SUNDAY = '2027-03-14';

async function openCalendar() {
  const { context } = await createSeasonFixture();
  await renderApp(context, '/calendar');
}

async function openOneOffMenu() {
  const { context, activityId } = await createSeasonFixture();
  await createOneOffSession(context, {
    activityId,
    date: SUNDAY,
    startTime: '10:00',
    endTime: '12:00',
  });
  await renderApp(context, `/calendar?date=${SUNDAY}`);
  await pressControl(/One-off/);
  await pressControl('More actions');
}

describe('the grid', () => {
  test('lists the sessions of a day in another month', async () => {
    await openCalendar();

    await pressControl('Next month');
    await pressControl('Wednesday 7 April, 1 session', 'radio');

    expect(await screen.findByText('Wednesday 7 April')).toBeOnTheScreen();
    expect(await screen.findByText('Dojo · 3 enrolled')).toBeOnTheScreen();
  });

  test('shows each session of a week under its day', async () => {
    await openCalendar();

    await pressControl('Week', 'radio');
    await pressControl('Next week');

    expect(
      await screen.findByLabelText('Judo U12, Wednesday 17 March, 17:00, Not taken'),
    ).toBeOnTheScreen();
  });
});

describe('a one-off session', () => {
  test('is shown on its day with the chosen roster', async () => {
    await openCalendar();

    await pressControl('Add one-off session');
    await pickDateTime('Date', SUNDAY);
    await pressControl(/Who is expected/);
    await pressControl('Malo Bernard', 'checkbox');
    await pressControl('Confirm 2 members');
    await pressControl('Save');

    expect(await screen.findByText('One-off · 2 enrolled')).toBeOnTheScreen();
  });

  test('is edited from its roll', async () => {
    await openOneOffMenu();

    await pressControl('Edit this session');
    await pickDateTime('Starts', '09:00');
    await pressControl('Save');

    expect(await screen.findByText('Sun 14 Mar · 09:00')).toBeOnTheScreen();
  });

  test('is deleted from its roll', async () => {
    await openOneOffMenu();

    await pressControl('Delete this session');
    await pressControl('Delete');

    expect(await screen.findByText('No session on this day')).toBeOnTheScreen();
  });
});

describe('a holiday', () => {
  test('lasts one day unless its last day is changed', async () => {
    const { context } = await createSeasonFixture();
    await renderApp(context, '/settings/holidays');

    await pressControl('Add a holiday');
    await typeText('Name', 'Hall closed');
    await pickDateTime('First day', NEXT_WEEK);
    await pressControl('Save');

    expect(await screen.findByText('17 Mar 2027 · 1 day')).toBeOnTheScreen();
  });

  test('is deleted without a question about unsaved changes', async () => {
    const { context } = await createSeasonFixture();
    await createHoliday(context, { name: 'Half-term', startDate: TODAY, endDate: NEXT_WEEK });
    await renderApp(context, '/settings/holidays');

    await pressControl(/Half-term/);
    await typeText('Name', 'Half');
    await pressControl('Delete this holiday');
    await pressControl('Delete');

    expect(await screen.findByText('No holidays yet')).toBeOnTheScreen();
  });
});
