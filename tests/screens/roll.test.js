import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import * as markHooks from '../../src/hooks/marks';
import { getRoll, saveMarks } from '../../src/services/sessions/rolls';
import { addDays } from '../../src/utils/dates';
import { getSessionKey } from '../../src/utils/sessionKey';
import { advanceTime, pressControl, renderApp, typeText } from '../support/renderApp';
import { countCommits, failStatements, recordStatements } from '../support/statements';
import { TODAY } from '../support/testPlatform';
import {
  createClassFixture,
  generateNames,
  readStatuses,
  seedExemption,
  seedFinishedRoll,
  seedMembers,
} from '../support/testRegister';

async function openRoll({ context, sessionKey }) {
  await renderApp(context, `/roll/${sessionKey}`);
  await screen.findByLabelText('Members marked');
  await advanceTime();
}

async function openNewRoll(options) {
  const fixture = await createClassFixture(options);
  await openRoll(fixture);
  return fixture;
}

async function openFinishedRoll() {
  const fixture = await createClassFixture({ names: ['Inès Aubert'] });
  await seedFinishedRoll(fixture.context, fixture.sessionKey, {
    [fixture.memberIds[0]]: 'present',
  });
  await openRoll(fixture);
  return fixture;
}

describe('marking', () => {
  test('takes a roll of 30 with 2 absent in four taps', async () => {
    const { context, sessionKey } = await openNewRoll({ names: generateNames(30) });

    await pressControl('All present');
    await pressControl('Pupil N01, Present');
    await pressControl('Pupil N02, Present');
    await pressControl('Finish');

    expect(await screen.findByText('Dojo · 28 of 30 came')).toBeOnTheScreen();
    expect(await readStatuses(context, sessionKey)).toEqual([
      ...Array(2).fill('absent_unjustified'),
      ...Array(28).fill('present'),
    ]);
  });

  test('stores the status and reason chosen after a long press', async () => {
    const { context, sessionKey } = await openNewRoll();

    fireEvent(screen.getByLabelText('Inès Aubert, Unmarked'), 'longPress');
    await pressControl('Sick', 'checkbox');
    await pressControl('Absent, justified');

    const { members } = await getRoll(context, { sessionKey });
    expect(members[0]).toMatchObject({ status: 'absent_justified', reason: 'Sick' });
  });

  test('leaves an exempt member exempt after All present', async () => {
    const fixture = await createClassFixture();
    await seedExemption(fixture.context, { memberId: fixture.memberIds[0] });
    await openRoll(fixture);

    await pressControl('All present');
    await pressControl('Finish');

    expect(await readStatuses(fixture.context, fixture.sessionKey)).toEqual([
      'exempt',
      'present',
      'present',
    ]);
  });

  test('returns to the exempt preset after Clear', async () => {
    const fixture = await createClassFixture();
    await seedExemption(fixture.context, { memberId: fixture.memberIds[0] });
    await openRoll(fixture);
    await pressControl(/^Inès Aubert, Exempt/);

    await pressControl('Status of Inès Aubert');
    await pressControl('Clear');

    expect(screen.getByLabelText(/^Inès Aubert, Exempt/)).toBeOnTheScreen();
  });

  test('re-renders only the marked row', async () => {
    const { memberIds } = await openNewRoll();
    const useMarkSpy = jest.spyOn(markHooks, 'useMark');

    await pressControl('Malo Bernard, Unmarked');

    expect(useMarkSpy.mock.calls.map(([, memberId]) => memberId)).toEqual([memberIds[1]]);
    useMarkSpy.mockRestore();
  });

  test('costs one commit and reloads no roster', async () => {
    const { context } = await openNewRoll();
    const statements = recordStatements(context.platform);

    await pressControl('Malo Bernard, Unmarked');

    expect(countCommits(statements)).toBe(1);
    expect(statements.at(-1)).toBe('COMMIT');
  });

  test('shows the session as in progress after leaving without Finish', async () => {
    await openNewRoll();
    await pressControl('Inès Aubert, Unmarked');

    await pressControl('Back');

    expect(await screen.findByText('In progress')).toBeOnTheScreen();
  });

  test('updates Today when a mark is stored after leaving the roll', async () => {
    const { context } = await createClassFixture();
    await renderApp(context);
    await pressControl('Take the roll');

    fireEvent.press(await screen.findByLabelText('Inès Aubert, Unmarked'));
    fireEvent.press(screen.getByLabelText('Back'));

    expect(await screen.findByText('In progress')).toBeOnTheScreen();
  });

  test('filters a long roster by name, ignoring accents', async () => {
    await openNewRoll({ names: ['Léa Étienne', ...generateNames(20)] });

    await typeText('Find a name', 'etienne lea');

    expect(screen.getAllByLabelText(/, Unmarked$/)).toHaveLength(1);
  });

  test('stores the note as it is typed', async () => {
    const { context, sessionKey } = await openNewRoll();

    await typeText('Session note', 'Ground work');

    expect((await getRoll(context, { sessionKey })).session.note).toBe('Ground work');
  });

  test('offers Close in place of Finish before the date of the session', async () => {
    const { context, slotId } = await createClassFixture();
    await openRoll({ context, sessionKey: getSessionKey({ slotId, date: addDays(TODAY, 7) }) });

    expect(screen.getByRole('button', { name: 'Close' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Finish' })).toBeNull();
  });
});

describe('undo', () => {
  test('reverses All present as one action', async () => {
    const { context, sessionKey } = await openNewRoll();
    await pressControl('Inès Aubert, Unmarked');
    await pressControl('All present');

    await pressControl('Undo');

    expect(await readStatuses(context, sessionKey)).toEqual(['present', 'unmarked', 'unmarked']);
  });

  test('restores the reason', async () => {
    const fixture = await createClassFixture();
    const marks = [{ memberId: fixture.memberIds[0], status: 'late', reason: 'Bus' }];
    await saveMarks(fixture.context, { sessionKey: fixture.sessionKey, marks });
    await openRoll(fixture);
    await pressControl('Inès Aubert, Late · Bus');

    await pressControl('Undo');

    expect(screen.getByLabelText('Inès Aubert, Late · Bus')).toBeOnTheScreen();
  });
});

describe('failed writes', () => {
  test('reverts the mark and reports the failure', async () => {
    const { context } = await openNewRoll();
    failStatements(context.platform, /^COMMIT/);

    fireEvent.press(screen.getByLabelText('Inès Aubert, Unmarked'));
    expect(screen.getByLabelText('Inès Aubert, Present')).toBeOnTheScreen();

    expect(await screen.findByText(/That mark could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Inès Aubert, Unmarked')).toBeOnTheScreen();
  });

  test('stays on the roll when Finish fails', async () => {
    const { context } = await openNewRoll();
    await pressControl('All present');
    failStatements(context.platform, /^COMMIT/);

    await pressControl('Finish');

    expect(screen.getByText(/The roll could not be finished/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Finish' })).toBeOnTheScreen();
  });

  test('keeps the text of a note that was not stored', async () => {
    const { context } = await openNewRoll();
    failStatements(context.platform, /^COMMIT/);

    await typeText('Session note', 'Ground work');

    expect(screen.getByText('This note is not saved yet.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Ground work')).toBeOnTheScreen();
  });
});

describe('a finished roll', () => {
  test('ignores a tap until Edit is pressed', async () => {
    const { context, sessionKey } = await openFinishedRoll();

    await pressControl('Inès Aubert, Present');

    expect(await readStatuses(context, sessionKey)).toEqual(['present']);
  });

  test('stays done after a correction', async () => {
    const { context, sessionKey } = await openFinishedRoll();

    await pressControl('Edit');
    await pressControl('Inès Aubert, Present');

    expect(await getRoll(context, { sessionKey })).toMatchObject({
      session: { status: 'done' },
      members: [{ status: 'absent_unjustified' }],
    });
  });

  test('returns to not taken after a confirmed reset', async () => {
    const { context, sessionKey } = await openFinishedRoll();

    await pressControl('More actions');
    await pressControl('Reset this roll');
    await pressControl('Reset');

    expect(await screen.findByLabelText('Inès Aubert, Unmarked')).toBeOnTheScreen();
    expect((await getRoll(context, { sessionKey })).session.rollStatus).toBe('notTaken');
  });
});

test('adds someone to one session and removes them again', async () => {
  const { context } = await openNewRoll();
  await seedMembers(context, ['Tom Abel']);

  await pressControl('Add someone');
  await pressControl('Tom Abel', 'checkbox');
  await pressControl('Add to this roll');
  await pressControl('Status of Tom Abel');
  await pressControl('Remove from this session');

  expect(screen.getAllByLabelText(/, Unmarked$/)).toHaveLength(3);
});

test('returns to Today after Finish, whichever tab the roll was opened from', async () => {
  const { context, sessionKey } = await createClassFixture();
  await renderApp(context, '/classes');
  act(() => router.push(`/roll/${sessionKey}`));

  await pressControl('All present');
  await pressControl('Finish');

  expect(await screen.findByRole('tab', { name: 'Today', selected: true })).toBeOnTheScreen();
});
