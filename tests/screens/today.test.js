import { screen } from '@testing-library/react-native';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';
import { createClassFixture, createTestContext, seedClass } from '../support/testRegister';

test('lists the sessions of the day chosen in the date strip', async () => {
  const { context } = await createClassFixture();
  await seedClass(context, { names: [], activity: { name: 'Baby gym' }, slot: { weekday: 6 } });
  await renderApp(context);

  await pressControl('Saturday 13 March, 1 session', 'tab');

  expect(await screen.findByText('Baby gym')).toBeOnTheScreen();
  expect(screen.queryByText('Judo U12')).toBeNull();
});

test('moves to the new date at midnight', async () => {
  const { context } = await createClassFixture();
  await renderApp(context);
  await screen.findByText('Wednesday 10 March');

  context.platform.clock.setNow('2027-03-11T00:00');
  await advanceTime(60_000);

  expect(await screen.findByText('Thursday 11 March')).toBeOnTheScreen();
});

test('uses French when it is the first supported device language', async () => {
  await renderApp(await createTestContext({ locale: { listLanguages: () => ['br', 'fr', 'en'] } }));

  expect(await screen.findByText('Créez votre premier cours')).toBeOnTheScreen();
  expect(screen.getByText('Mercredi 10 mars')).toBeOnTheScreen();
});
