import { screen } from '@testing-library/react-native';
import { DARK_THEME } from '../../src/theme/themes';
import { createSampleContext } from '../support/backups';
import { pressControl, renderApp } from '../support/renderApp';

beforeEach(async () => renderApp(await createSampleContext(), '/settings'));

test('counts the categories, groups and holidays', async () => {
  for (const name of ['Categories', 'Groups', 'Holidays']) {
    expect(await screen.findByRole('button', { name })).toHaveTextContent(/1/);
  }
});

test("shows the app's version", async () => {
  expect(await screen.findByText('1.0.0')).toBeOnTheScreen();
});

test('switches to French', async () => {
  await pressControl('Language');
  await pressControl('Français', 'radio');

  expect(await screen.findByText('Vos données')).toBeOnTheScreen();
});

test('switches to the dark theme', async () => {
  await pressControl('Appearance');
  await pressControl('Dark', 'radio');

  expect(screen.getByText('Version')).toHaveStyle({ color: DARK_THEME.colours.text });
});
