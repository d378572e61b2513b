import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../support/renderApp';
import { createTestPlatform } from '../support/testPlatform';

test('acceptance check 1: a fresh install has no members and shows 0 / 10', async () => {
  await renderApp({ platform: createTestPlatform() });
  await pressControl('Not now');
  expect(await screen.findByText('Create your first class')).toBeOnTheScreen();

  await pressControl('Members', 'tab');

  expect(await screen.findByText('0 / 10')).toBeOnTheScreen();
  expect(await screen.findByText('No members yet')).toBeOnTheScreen();
});
