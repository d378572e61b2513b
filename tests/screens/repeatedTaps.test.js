import { fireEvent, screen } from '@testing-library/react-native';
import { listClasses } from '../../src/services/classes/classes';
import { listMembers } from '../../src/services/members/members';
import { getRoll } from '../../src/services/sessions/rolls';
import { FULL_DISK_MESSAGE, interceptStorageCalls } from '../faults/support/storageCalls';
import { advanceTime, pressControl, renderApp, typeText } from '../support/renderApp';
import { countCommits, recordStatements } from '../support/statements';
import {
  createClassFixture,
  createTestContext,
  generateNames,
  readStatuses,
} from '../support/testRegister';

const COMMIT_DURATION_MS = 20;

/** Renders the app on a database whose commits take time, so that a tap can arrive during one. */
function renderWithSlowCommits(context, url) {
  interceptStorageCalls(context.platform, async (kind, runCall) => {
    if (kind === 'commit') await new Promise((resolve) => setTimeout(resolve, COMMIT_DURATION_MS));
    return runCall();
  });
  return renderApp(context, url);
}

async function openRoll(options) {
  const fixture = await createClassFixture(options);
  await renderWithSlowCommits(fixture.context, `/roll/${fixture.sessionKey}`);
  await screen.findByLabelText('Members marked');
  await advanceTime();
  return fixture;
}

describe.each([
  ['within one frame', () => {}],
  ['during the commit', () => advanceTime(COMMIT_DURATION_MS / 2)],
])('a second tap %s', (_description, waitBetweenTaps) => {
  async function pressTwice(name) {
    const button = await screen.findByRole('button', { name });
    fireEvent.press(button);
    await waitBetweenTaps();
    fireEvent.press(button);
    await advanceTime(5 * COMMIT_DURATION_MS);
  }

  test('on Save creates one member', async () => {
    const context = await createTestContext();
    await renderWithSlowCommits(context, '/members/new');
    await typeText('First name', 'Maya');
    await typeText('Last name', 'Nguyen');

    await pressTwice('Save');

    expect(await listMembers(context)).toHaveLength(1);
    expect(screen.queryByText(/is already in your register/)).toBeNull();
  });

  test('on Save creates one class', async () => {
    const context = await createTestContext();
    await renderWithSlowCommits(context, '/classes/new');
    await typeText('Name', 'Judo U12');

    await pressTwice('Save');

    expect(await listClasses(context)).toHaveLength(1);
  });

  test('on Finish commits once', async () => {
    const { context } = await openRoll();
    await pressControl('All present');
    const statements = recordStatements(context.platform);

    await pressTwice('Finish');

    expect(countCommits(statements)).toBe(1);
  });

  test('on Import commits once', async () => {
    const context = await createTestContext();
    context.platform.documentPicker.nextFile = { name: '5B.csv', content: 'Name\nLéa Roux' };
    await renderWithSlowCommits(context, '/import');
    await pressControl('Choose a file');
    const statements = recordStatements(context.platform);

    await pressTwice('Import 1 member');

    expect(countCommits(statements)).toBe(1);
  });
});

describe('30 marks in a burst, followed at once by Finish', () => {
  const names = generateNames(30);

  async function markEveryoneAndFinish() {
    const rows = names.map((name) => screen.getByLabelText(`${name}, Unmarked`));
    const finishButton = screen.getByRole('button', { name: 'Finish' });
    [...rows, finishButton].forEach((control) => fireEvent.press(control));
    await advanceTime(2 * names.length * COMMIT_DURATION_MS);
  }

  function failCommit({ sqlite }, commitNumber) {
    let commitCount = 0;
    sqlite.onStatement = (sql) => {
      if (sql !== 'COMMIT') return;
      commitCount += 1;
      if (commitCount === commitNumber) throw new Error(FULL_DISK_MESSAGE);
    };
  }

  test('finish the roll with every mark', async () => {
    const { context, sessionKey } = await openRoll({ names });

    await markEveryoneAndFinish();

    expect(await readStatuses(context, sessionKey)).toEqual(Array(30).fill('present'));
    expect((await getRoll(context, { sessionKey })).session.status).toBe('done');
  });

  test('leave the roll open and report the failure when one mark is not stored', async () => {
    const { context, sessionKey } = await openRoll({ names });
    failCommit(context.platform, 12);

    await markEveryoneAndFinish();

    expect(screen.getByText(/That mark could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Pupil N12, Unmarked')).toBeOnTheScreen();
    expect(await readStatuses(context, sessionKey)).toEqual(
      Array(30).fill('present').with(11, 'unmarked'),
    );
    expect((await getRoll(context, { sessionKey })).session.status).toBe('scheduled');
  });
});
