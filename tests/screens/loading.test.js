import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { QueryState } from '../../src/components/ui/QueryState';
import { TranslatorContext } from '../../src/hooks/translation';
import { createTranslator } from '../../src/i18n/translator';
import { advanceTime } from '../support/renderApp';

const translator = createTranslator('en');
const PENDING_QUERY = { status: 'pending', isError: false };
const FAILED_QUERY = { status: 'error', isError: true, error: new Error('disk I/O error') };

function QueryView({ query }) {
  return (
    <TranslatorContext value={translator}>
      <QueryState query={query}>{(data) => <Text>{data}</Text>}</QueryState>
    </TranslatorContext>
  );
}

beforeEach(() => jest.useFakeTimers());

test('shows no skeleton during a fast read', async () => {
  render(<QueryView query={PENDING_QUERY} />);

  await advanceTime(150);

  expect(screen.queryByRole('progressbar')).toBeNull();
});

test('shows the skeleton during a slow read', async () => {
  render(<QueryView query={PENDING_QUERY} />);

  await advanceTime(250);

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('shows an error without delay', () => {
  render(<QueryView query={FAILED_QUERY} />);

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('delays the skeleton again after Retry', async () => {
  render(<QueryView query={FAILED_QUERY} />);
  await advanceTime(250);

  screen.rerender(<QueryView query={PENDING_QUERY} />);

  expect(screen.queryByRole('progressbar')).toBeNull();
});
