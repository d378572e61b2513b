import { screen } from '@testing-library/react-native';
import { listClasses } from '../../src/services/classes/classes';
import { createSlot } from '../../src/services/classes/slots';
import { seedGroup } from '../support/attendanceHistory';
import { pressControl, renderApp, typeText } from '../support/renderApp';
import { TODAY } from '../support/testPlatform';
import { createClassFixture, generateNames, seedMembers } from '../support/testRegister';

async function readHeadcounts(context) {
  return (await listClasses(context)).map((slot) => slot.enrolledCount);
}

/** Opens the picker of a class of 3 that Zoé Perrin is not in. */
async function openPicker({ capacity = 4 } = {}) {
  const fixture = await createClassFixture({ activity: { capacity } });
  await seedMembers(fixture.context, ['Zoé Perrin']);
  await renderApp(fixture.context, `/classes/${fixture.slotId}/enrol`);
  return fixture;
}

test('puts a group of 30 into two slots in 8 taps, the capacity warning included', async () => {
  const { context, activityId } = await createClassFixture({
    names: [],
    activity: { capacity: 20 },
  });
  const slot = { weekday: 6, startTime: '10:00', endTime: '11:00', fromDate: TODAY };
  await createSlot(context, { activityId, slot });
  await seedGroup(context, 'Squad', await seedMembers(context, generateNames(30)));
  await seedMembers(context, ['Zoé Perrin']);
  await renderApp(context);

  await pressControl('Classes', 'tab');
  await pressControl('Judo U12, 0 members');
  await pressControl('Enrol in all slots');
  await pressControl('Group');
  await pressControl('Squad', 'radio');
  await pressControl('Select all');
  await pressControl('Enrol 30 members');
  await pressControl('Enrol anyway');

  expect(await readHeadcounts(context)).toEqual([30, 30]);
});

test('counts the selection in "enrolled / capacity"', async () => {
  await openPicker();

  await pressControl('Zoé Perrin', 'checkbox');

  expect(screen.getByText('4 / 4')).toBeOnTheScreen();
});

test('enrols nobody when the capacity warning is declined', async () => {
  const { context } = await openPicker({ capacity: 3 });

  await pressControl('Zoé Perrin', 'checkbox');
  await pressControl('Enrol 1 member');
  expect(await screen.findByText(/would have 4 members for a capacity of 3/)).toBeOnTheScreen();
  await pressControl('Cancel');

  expect(await readHeadcounts(context)).toEqual([3]);
});

test('asks before it discards a selection', async () => {
  await openPicker();

  await pressControl('Zoé Perrin', 'checkbox');
  await pressControl('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('selects a member created from the picker', async () => {
  await openPicker();

  await pressControl('New member');
  await typeText('First name', 'Maya');
  await typeText('Last name', 'Nguyen');
  await pressControl('Save');

  expect(await screen.findByRole('checkbox', { name: 'Maya Nguyen' })).toBeChecked();
});

test('creates a member from a search without a match, and lists them first', async () => {
  await openPicker();

  await typeText('Name, phone or licence number', 'maya nguyen');
  await pressControl('Add a member');
  await pressControl('Save');

  await screen.findByRole('checkbox', { name: 'Zoé Perrin' });
  expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Maya Nguyen');
});
