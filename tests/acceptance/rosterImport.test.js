import { screen } from '@testing-library/react-native';
import { listMembers } from '../../src/services/members/members';
import { pressControl, renderApp } from '../support/renderApp';
import { readRosterFixture } from '../support/rosters';
import { createTestContext } from '../support/testRegister';

test('acceptance check 7: a file of 5 rows adds 4 members and reports line 3', async () => {
  const context = await createTestContext();
  const name = 'spec-columns.csv';
  context.platform.documentPicker.nextFile = { name, content: readRosterFixture(name) };
  await renderApp(context, '/members');

  await pressControl(/^Import/);
  await pressControl('Choose a file');
  await pressControl('Import 4 members');

  expect(await screen.findByText('4 members added')).toBeOnTheScreen();
  expect(screen.getByText('Line 3')).toBeOnTheScreen();
  expect(screen.getByText('Last name is missing')).toBeOnTheScreen();
  expect((await listMembers(context)).map((member) => member.lastName)).toEqual([
    'Aubert',
    'Chevalier',
    'Diallo',
    'Étienne',
  ]);
});
