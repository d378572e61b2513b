import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { insertRows } from '../../src/db/rows';
import { createHistoryFixture, seedHistory } from '../support/attendanceHistory';
import { advanceTime, pickDateTime, pressControl, renderApp } from '../support/renderApp';
import { createTestContext, generateNames } from '../support/testRegister';

// The test renderer gives views no native tag, which useScrollOffset requires.
ScrollView.prototype.getScrollableNode.mockReturnValue(1);

const HISTORY = { 'Inès Aubert': 'PPPL', 'Malo Bernard': 'PAAA' };

async function openStats(history = HISTORY, options = {}) {
  const fixture = await createHistoryFixture(history, options);
  return { ...fixture, app: await renderApp(fixture.context, '/stats') };
}

function findRate(rateText) {
  return screen.findByLabelText(`Attendance rate, ${rateText}`);
}

describe('Stats', () => {
  test('invites a first roll when none is finished', async () => {
    await renderApp(await createTestContext(), '/stats');

    expect(await screen.findByText('No statistics yet')).toBeOnTheScreen();
  });

  test('shows a dash when every record is exempt', async () => {
    await openStats({ 'Inès Aubert': 'E' });

    expect(await findRate('—')).toBeOnTheScreen();
  });

  test('describes the trend chart and lists its figures', async () => {
    await openStats();

    await pressControl(/^Rate by day: from 100% to 50%, lowest 50%, highest 100%/);

    expect(await screen.findByText('Wed 17 Feb')).toBeOnTheScreen();
  });

  test('shows the count that the member table is sorted by', async () => {
    await openStats();

    await pressControl('Sort members, Lowest first');
    await pressControl('Most often late', 'radio');

    expect(await screen.findByLabelText('Inès Aubert, 100%, 4 of 4 · 1 late')).toBeOnTheScreen();
  });

  test('opens Member Detail from the member table', async () => {
    const { app, memberIds } = await openStats();

    await pressControl('Malo Bernard, 25%, 1 of 4');

    expect(app.getPathname()).toBe(`/members/${memberIds[1]}`);
  });

  test('calls the contact of a member with consecutive absences', async () => {
    const { context, memberIds } = await createHistoryFixture(HISTORY);
    const contact = { id: '1', memberId: memberIds[1], name: 'Anne Bernard', phone: '0612' };
    await insertRows(context.database, 'emergencyContacts', [contact]);
    const openUrl = jest.spyOn(context.platform.linking, 'openUrl');
    await renderApp(context, '/stats');

    await pressControl('Call Anne Bernard');

    expect(openUrl).toHaveBeenCalledWith('tel:0612');
  });

  test('leads to the past rolls that are not counted', async () => {
    const { app, slotId } = await openStats(HISTORY, { slot: { fromDate: '2027-02-10' } });

    await pressControl(/1 past roll is not counted/);
    await pressControl(/^Take the roll, .*10 Feb/);

    expect(app.getPathname()).toBe(`/roll/${slotId}_2027-02-10`);
  });
});

describe('filters', () => {
  test('narrows the rate to an activity', async () => {
    const { context } = await createHistoryFixture(HISTORY);
    await seedHistory(context, { 'Jade Chevalier': 'PAA' }, { activity: { name: 'Gym' } });
    await renderApp(context, '/stats');

    await pressControl('Activity');
    await pressControl('Gym', 'radio');

    expect(await findRate('33%')).toBeOnTheScreen();
  });

  test('narrows the rate to a member', async () => {
    await openStats();

    await pressControl('Member');
    await pressControl('Malo Bernard', 'radio');

    expect(await findRate('25%')).toBeOnTheScreen();
  });

  test('narrows the rate to custom dates', async () => {
    await openStats();

    await pressControl('Period, This season');
    await pressControl('Dates', 'radio');
    await pickDateTime('To', '2027-02-24');
    await pressControl('Show these dates');

    expect(await findRate('75%')).toBeOnTheScreen();
  });

  test('offers to clear filters that match no roll', async () => {
    await openStats();
    await pressControl('Period, This season');
    await pressControl('October 2026', 'radio');

    await pressControl('Clear filters');

    expect(await findRate('63%')).toBeOnTheScreen();
  });
});

describe('register grid', () => {
  async function openRegister(history) {
    const fixture = await createHistoryFixture(history);
    const app = await renderApp(fixture.context, `/stats/register?slotId=${fixture.slotId}`);
    return { ...fixture, app };
  }

  async function scrollGrid(testId, contentOffset) {
    fireEvent.scroll(await screen.findByTestId(testId), { nativeEvent: { contentOffset } });
    await advanceTime();
  }

  test('opens the roll of a cell', async () => {
    const { app, sessionKeys } = await openRegister(HISTORY);

    await pressControl('Malo Bernard, 24 Feb 2027, Absent, unjustified');

    expect(app.getPathname()).toBe(`/roll/${sessionKeys[1]}`);
  });

  test('mounts only the sessions scrolled into view', async () => {
    await openRegister({ 'Inès Aubert': `L${'P'.repeat(25)}E` });

    await scrollGrid('registerColumns', { x: 0 });

    expect(screen.getByLabelText(/, Late$/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/, Exempt$/)).toBeNull();
  });

  test('mounts only the members scrolled into view', async () => {
    await openRegister(Object.fromEntries(generateNames(50).map((name) => [name, 'P'])));

    await scrollGrid('registerRows', { y: 5000 });

    expect(screen.getByText('N50')).toBeOnTheScreen();
    expect(screen.queryByText('N01')).toBeNull();
  });

  test.each([
    ['Print register', /^Register-2026-09-01-2027-08-31-Judo.*\.pdf$/],
    ['Class list', /^Class-list-Judo.*\.pdf$/],
  ])('shares a PDF from "%s"', async (buttonName, expectedFileName) => {
    const { context } = await openRegister(HISTORY);

    await pressControl(buttonName);

    expect(context.platform.shareSheet.sharedFiles.at(-1).fileName).toMatch(expectedFileName);
  });
});
