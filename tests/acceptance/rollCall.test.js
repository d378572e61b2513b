import { screen } from '@testing-library/react-native';
import { addDays } from '../../src/utils/dates';
import { pressControl, renderApp } from '../support/renderApp';
import { TODAY } from '../support/testPlatform';
import { createClassFixture, readStatuses, seedExemption } from '../support/testRegister';

test('acceptance check 3: finishing marks the unmarked member absent and the session done', async () => {
  const { context, sessionKey } = await createClassFixture();
  await renderApp(context);

  await pressControl('Take the roll');
  await pressControl('Inès Aubert, Unmarked');
  await pressControl('Malo Bernard, Unmarked');
  await pressControl('Finish');
  expect(await screen.findByText('1 member is not marked')).toBeOnTheScreen();
  expect(screen.getByText('Jade Chevalier')).toBeOnTheScreen();
  await pressControl('Mark absent and finish');

  expect(await screen.findByText('Done')).toBeOnTheScreen();
  expect(await readStatuses(context, sessionKey)).toEqual([
    'present',
    'present',
    'absent_unjustified',
  ]);
});

test('acceptance check 4: a full exemption covering today presets only that member', async () => {
  const { context, memberIds } = await createClassFixture();
  await seedExemption(context, { memberId: memberIds[2], endDate: '2027-03-24' });
  await renderApp(context);

  await pressControl('Take the roll');

  expect(
    await screen.findByLabelText('Jade Chevalier, Exempt, Exempt until 24 Mar'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Inès Aubert, Unmarked')).toBeOnTheScreen();
  expect(screen.getByLabelText('Malo Bernard, Unmarked')).toBeOnTheScreen();
});

test('acceptance check 5: an exemption that ended yesterday presets nothing', async () => {
  const { context, memberIds } = await createClassFixture();
  await seedExemption(context, {
    memberId: memberIds[2],
    startDate: addDays(TODAY, -7),
    endDate: addDays(TODAY, -1),
  });
  await renderApp(context);

  await pressControl('Take the roll');

  expect(await screen.findByLabelText('Jade Chevalier, Unmarked')).toBeOnTheScreen();
  expect(screen.queryByText(/Exempt/)).toBeNull();
});
