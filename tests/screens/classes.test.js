import { screen } from '@testing-library/react-native';
import { listClasses } from '../../src/services/classes/classes';
import { finishRoll } from '../../src/services/sessions/rolls';
import { saveSessionNote } from '../../src/services/sessions/sessions';
import { advanceTime, pickDateTime, pressControl, renderApp, typeText } from '../support/renderApp';
import { TODAY } from '../support/testPlatform';
import { createClassFixture, createTestContext } from '../support/testRegister';
import {
  createSeasonFixture,
  LAST_WEEK,
  listSessionDates,
  NEXT_WEEK,
  readRollSession,
} from '../support/timetable';

async function openClass(fixture) {
  await renderApp(fixture.context, '/classes');
  await pressControl(/^Judo U12, Wednesday/);
}

describe('a new class', () => {
  test('is listed after the enrolment step is skipped', async () => {
    await renderApp(await createTestContext(), '/classes');

    await pressControl('Create a class');
    await typeText('Name', 'Judo U12');
    await typeText('Capacity', '16');
    await pressControl('Every other week', 'radio');
    await pressControl('Save');
    await pressControl('Skip for now');

    expect(
      await screen.findByLabelText('Judo U12, Wednesday, 17:00 – 18:00, Every other week, 0 / 16'),
    ).toBeOnTheScreen();
  });

  test('keeps its duration when the start time changes', async () => {
    await renderApp(await createTestContext(), '/classes/new');

    await pickDateTime('Starts', '19:30');

    expect(screen.getByLabelText('Ends, 20:30')).toBeOnTheScreen();
  });

  test('is not saved with an end before its start', async () => {
    const context = await createTestContext();
    await renderApp(context, '/classes/new');

    await typeText('Name', 'Judo U12');
    await pickDateTime('Ends', '16:00');
    await pressControl('Save');

    expect(await screen.findByText('The end must be after the start.')).toBeOnTheScreen();
    expect(await listClasses(context)).toEqual([]);
  });
});

describe('the class screen', () => {
  test('announces a schedule change planned for a later date', async () => {
    await openClass(await createSeasonFixture());

    await pressControl('Change day, time or place');
    await typeText('Place', 'Hall B');
    await pickDateTime('Applies from', NEXT_WEEK);
    await pressControl('Save');

    expect(await screen.findByText(/^From 17 Mar 2027: Wednesday .* Hall B/)).toBeOnTheScreen();
  });

  test('no longer lists a removed member', async () => {
    await openClass(await createSeasonFixture());

    await pressControl(/^Inès Aubert/);
    await pressControl('Remove from this class');
    await pressControl('Remove');

    expect(await screen.findByText('2 enrolled')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Inès Aubert/ })).toBeNull();
  });

  test('offers to cancel a session that the last day leaves off the timetable', async () => {
    const fixture = await createSeasonFixture();
    const sessionKey = fixture.getKey(NEXT_WEEK);
    await saveSessionNote(fixture.context, { sessionKey, note: 'Grading' });
    await openClass(fixture);

    await pressControl('More actions');
    await pressControl('End this class');
    await pressControl('Save');
    expect(await screen.findByText(/Judo U12 · Wed 17 Mar/)).toBeOnTheScreen();
    await pressControl('Cancel this session');

    expect((await readRollSession(fixture.context, sessionKey)).status).toBe('cancelled');
  });

  test.each([
    ['Delete and keep the rolls', [LAST_WEEK]],
    ['Delete with its 1 roll', []],
    ['Cancel', [LAST_WEEK, TODAY]],
  ])('applies the deletion choice "%s"', async (choice, expectedDates) => {
    const fixture = await createSeasonFixture({ slot: { toDate: TODAY } });
    await finishRoll(fixture.context, { sessionKey: fixture.getKey(LAST_WEEK) });
    await openClass(fixture);

    await pressControl('More actions');
    await pressControl('Delete this class');
    await pressControl(choice);

    expect(await listSessionDates(fixture.context)).toEqual(expectedDates);
  });
});

test('shows a class as ended at the midnight after its last day', async () => {
  const { context } = await createClassFixture({ slot: { toDate: TODAY } });
  await renderApp(context, '/classes');
  await screen.findByText('3 enrolled');

  context.platform.clock.setNow('2027-03-11T00:00');
  await advanceTime(60_000);

  expect(await screen.findByText('Ended')).toBeOnTheScreen();
});
