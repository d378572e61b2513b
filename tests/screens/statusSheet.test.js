import { screen } from '@testing-library/react-native';
import { getClass } from '../../src/services/classes/classes';
import { addMembersToRoll } from '../../src/services/sessions/rolls';
import { pressControl, renderApp } from '../support/renderApp';
import { TODAY } from '../support/testPlatform';
import {
  createClassFixture,
  readStatuses,
  seedFinishedRoll,
  seedMembers,
} from '../support/testRegister';
import { NEXT_WEEK } from '../support/timetable';

async function openStatusSheet({ context, sessionKey }, name) {
  await renderApp(context, `/roll/${sessionKey}`);
  await pressControl(`Status of ${name}`);
}

async function createVisitorFixture() {
  const fixture = await createClassFixture({ names: [] });
  const memberIds = await seedMembers(fixture.context, ['Tom Abel']);
  await addMembersToRoll(fixture.context, { sessionKey: fixture.sessionKey, memberIds });
  return fixture;
}

test('closes when a status is chosen before the opening animation starts', async () => {
  await openStatusSheet(await createClassFixture(), 'Inès Aubert');

  await pressControl('Late');

  expect(screen.queryByLabelText('Reason (optional)')).toBeNull();
});

test('adds an exemption from the date of the session', async () => {
  const fixture = await createClassFixture();
  fixture.context.platform.clock.setNow(`${NEXT_WEEK}T12:00`);
  await openStatusSheet(fixture, 'Inès Aubert');

  await pressControl('Add an exemption');
  await pressControl('Save');

  expect(await screen.findByLabelText(/^Inès Aubert, Exempt/)).toBeOnTheScreen();
});

test('enrols a visitor from the date of the session', async () => {
  const fixture = await createVisitorFixture();
  await openStatusSheet(fixture, 'Tom Abel');

  await pressControl('Enrol in this class');

  const { members } = await getClass(fixture.context, { slotId: fixture.slotId });
  expect(members).toMatchObject([{ lastName: 'Abel', enrolledAt: TODAY }]);
});

test('offers no enrolment on a past session', async () => {
  const fixture = await createVisitorFixture();
  fixture.context.platform.clock.setNow(`${NEXT_WEEK}T12:00`);

  await openStatusSheet(fixture, 'Tom Abel');

  expect(await screen.findByText('Remove from this session')).toBeOnTheScreen();
  expect(screen.queryByText('Enrol in this class')).toBeNull();
});

test('corrects a mark of a finished roll', async () => {
  const fixture = await createClassFixture({ names: ['Inès Aubert'] });
  const { context, sessionKey, memberIds } = fixture;
  await seedFinishedRoll(context, sessionKey, { [memberIds[0]]: 'absent_unjustified' });
  await openStatusSheet(fixture, 'Inès Aubert');

  await pressControl('Correct this mark');
  await pressControl('Late');

  expect(await readStatuses(context, sessionKey)).toEqual(['late']);
});
