import { screen } from '@testing-library/react-native';
import { listMembers } from '../../src/services/members/members';
import { pressControl, renderApp, typeText } from '../support/renderApp';
import { createFreeContext } from '../support/subscription';

async function saveEleventhMember() {
  const context = await createFreeContext();
  await renderApp(context, '/members');
  await pressControl('New member');
  await typeText('First name', 'Maya');
  await typeText('Last name', 'Nguyen');
  await pressControl('Save');
  return context;
}

test('acceptance check 2: saving an eleventh member opens the Paywall and creates nobody', async () => {
  const context = await saveEleventhMember();

  expect(await screen.findByText('Room for the whole club')).toBeOnTheScreen();
  expect(screen.getByText(/What you typed for Maya is still there/)).toBeOnTheScreen();
  expect(await listMembers(context)).toHaveLength(10);
});

test('closing the Paywall returns to the form with its input', async () => {
  await saveEleventhMember();
  await screen.findByText('€19.99');

  await pressControl('Close');

  expect(await screen.findByLabelText('First name')).toHaveDisplayValue('Maya');
  expect(screen.getByLabelText('Last name')).toHaveDisplayValue('Nguyen');
});

test('the eleventh member saves after a purchase', async () => {
  const context = await saveEleventhMember();
  await screen.findByText('€19.99');

  await pressControl('Subscribe');
  await pressControl('Continue');
  await pressControl('Save');

  expect(await listMembers(context, { query: 'Maya Nguyen' })).toHaveLength(1);
});
