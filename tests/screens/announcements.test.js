import { AccessibilityInfo } from 'react-native';
import { pressControl, renderApp, typeText } from '../support/renderApp';
import { createClassFixture, createTestContext } from '../support/testRegister';

const { announceForAccessibility } = AccessibilityInfo;

async function openRoll() {
  const { context, sessionKey } = await createClassFixture({ names: ['Inès Aubert', 'Léo Petit'] });
  await renderApp(context, `/roll/${sessionKey}`);
}

beforeEach(() => announceForAccessibility.mockClear());

test('announces the new status of a marked member', async () => {
  await openRoll();

  await pressControl('Inès Aubert, Unmarked');

  expect(announceForAccessibility).toHaveBeenLastCalledWith('Present');
});

test('announces how many members an undo changed', async () => {
  await openRoll();
  await pressControl('All present');

  await pressControl(/^Undo/);

  expect(announceForAccessibility).toHaveBeenLastCalledWith('2 members, Unmarked');
});

test('announces a sheet when it opens', async () => {
  await openRoll();

  await pressControl('Status of Inès Aubert');

  expect(announceForAccessibility).toHaveBeenLastCalledWith('Inès Aubert');
});

test('announces a validation error with the label of its field', async () => {
  await renderApp(await createTestContext(), '/members/new');
  await typeText('First name', 'Maya');

  await pressControl('Save');

  expect(announceForAccessibility).toHaveBeenLastCalledWith('Last name, Fill this in.');
});
