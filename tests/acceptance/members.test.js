import { screen, waitFor } from '@testing-library/react-native';
import { createMemberFixture } from '../support/members';
import { disableNetwork } from '../support/network';
import { pressControl, renderApp, typeText } from '../support/renderApp';
import { createClassFixture, readStatuses } from '../support/testRegister';

const queryMemberRow = (name) => screen.queryByRole('button', { name: new RegExp(name) });

test('acceptance check 6: Member Detail shows 71% for 4 present, 1 late, 2 unjustified and 1 exempt', async () => {
  const { context } = await createMemberFixture({
    statuses: [
      ...Array(4).fill('present'),
      'late',
      ...Array(2).fill('absent_unjustified'),
      'exempt',
    ],
  });
  await renderApp(context, '/members');

  await pressControl(/^Jade Chevalier/);

  expect(await screen.findByText('71%')).toBeOnTheScreen();
  expect(screen.getByText('Came to 5 of 7 sessions')).toBeOnTheScreen();
});

test('acceptance check 11: a member is created and a roll taken with no network request', async () => {
  const { context, sessionKey } = await createClassFixture({ names: ['Inès Aubert'] });
  const networkAttempts = disableNetwork();
  context.platform.billing.setMode('unreachable');
  await renderApp(context, '/members');

  await pressControl('New member');
  await pressControl('Camera');
  await typeText('First name', 'Maya');
  await typeText('Last name', 'Nguyen');
  await pressControl('Save');
  await pressControl(/^Maya Nguyen/);
  await pressControl('Enrol');
  await pressControl(/^Judo U12, Wed/);
  await pressControl('Back');
  await pressControl('Today', 'tab');
  await pressControl('Take the roll');
  await pressControl('All present');
  await pressControl('Finish');

  expect(await screen.findByText('Done')).toBeOnTheScreen();
  expect(await readStatuses(context, sessionKey)).toEqual(['present', 'present']);
  expect(networkAttempts).toEqual([]);
  expect(context.platform.loggedErrors).toEqual([]);
});

test('acceptance check 12: a deleted member leaves the lists and the statistics', async () => {
  const { context, sessionKey } = await createMemberFixture({ statuses: ['present', 'late'] });
  await renderApp(context, '/stats');
  await waitFor(() => expect(queryMemberRow('Jade Chevalier')).toBeOnTheScreen());

  await pressControl('Members', 'tab');
  await pressControl(/^Jade Chevalier/);
  await pressControl('More actions');
  await pressControl('Delete');
  expect(screen.getByText(/2 attendance records.*Backups made earlier/)).toBeOnTheScreen();
  await pressControl('Delete permanently');

  await waitFor(() => expect(queryMemberRow('Jade Chevalier')).not.toBeOnTheScreen());
  expect(queryMemberRow('Malo Bernard')).toBeOnTheScreen();
  await pressControl('Stats', 'tab');
  await waitFor(() => expect(queryMemberRow('Jade Chevalier')).not.toBeOnTheScreen());
  expect(queryMemberRow('Malo Bernard')).toBeOnTheScreen();
  expect(await readStatuses(context, sessionKey)).toHaveLength(1);
});
