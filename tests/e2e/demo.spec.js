const { expect, test } = require('../support/browser');
const { expectText, openTab, tapControl } = require('./support/controls');
const { getSessionCard, openNextRoll } = require('./support/rolls');

async function startRoll(page) {
  await openNextRoll(page, 'Judo U12');
  await tapControl(page, 'All present');
  await tapControl(page, 'Back');
  await expect(getSessionCard(page, 'Judo U12')).toContainText('In progress');
}

test.beforeEach(({ page }) => page.clock.install({ time: new Date('2027-03-14T16:45') }));

test('a first visit opens the subscribed demo club, with sessions today', async ({ page }) => {
  await page.goto('/');

  await expect(getSessionCard(page, 'Baby gym')).toContainText('Done');
  await expect(getSessionCard(page, 'Judo U12')).toContainText('12 enrolled · 1 exempt');
  await openTab(page, 'Members');
  await expectText(page, '60 members');
});

test('a reload keeps the marks of an unfinished roll', async ({ page }) => {
  await page.goto('/?scenario=demo');
  await startRoll(page);

  await page.reload();

  await tapControl(page, 'Continue the roll');
  await expectText(page, '11 here');
});

test('?scenario=demo resets the demo club', async ({ page }) => {
  await page.goto('/');
  await startRoll(page);

  await page.goto('/?scenario=demo');

  await expect(getSessionCard(page, 'Judo U12')).toContainText('Not taken');
});
