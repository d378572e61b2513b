const { test, expect } = require('../screenshots/support/fixtures');
const { TOURS } = require('../screenshots/tours');
const { expectAccessiblePage } = require('../support/accessibility');
const { getControl } = require('../support/browser');
const { buildRouteUrl, listRouteFiles } = require('../support/routes');

const MAX_TAB_COUNT = 80;

/** Opens one record of each kind and reads its id from the URL. The session is a new one-off. */
async function collectRouteParams(app) {
  const readId = (segmentIndex = 2) => new URL(app.page.url()).pathname.split('/')[segmentIndex];

  await app.followLink('/classes');
  await app.pressControl('button', /^Judo U12, Wednesday/);
  const slotId = readId();
  await app.openMenu();
  await app.pressButton('classes.editActivity');
  const activityId = readId();

  await app.followLink('/members');
  await app.pressControl('button', /Chevalier, /);
  const memberId = readId();

  await app.followLink('/settings/holidays');
  await app.pressControl('button', /^End of term/);
  const holidayId = readId(3);

  await app.followLink('/sessions/new');
  await app.pressButton('common.actions.save');
  await app.dismissToast();
  await app.pressControl('button', /One-off · /);
  return { slotId, activityId, memberId, holidayId, sessionKey: readId() };
}

/** Moves the focus to the button `name` with Tab, then presses Enter. */
async function activateByKeyboard(app, name) {
  const button = await getControl(app.page, name).elementHandle();
  const hasFocus = () => button.evaluate((element) => element === document.activeElement);
  for (let tabCount = 0; !(await hasFocus()); tabCount += 1) {
    if (tabCount === MAX_TAB_COUNT) throw new Error(`${tabCount} Tab presses missed "${name}"`);
    await app.page.keyboard.press('Tab');
  }
  await app.page.keyboard.press('Enter');
  await app.waitUntilIdle();
}

test('every route file renders an accessible screen', async ({ app, page }) => {
  test.slow();
  await app.openUrl('/?scenario=photos');
  const params = await collectRouteParams(app);
  const screenTexts = [];

  for (const routeFile of listRouteFiles()) {
    await app.followLink(buildRouteUrl(routeFile, params));

    const screenText = await page.locator('body').innerText();
    expect(screenTexts, `${routeFile} shows its own screen`).not.toContain(screenText);
    expect(screenText, routeFile).not.toContain(app.t('common.errors.loadTitle'));
    screenTexts.push(screenText);
    await expectAccessiblePage(page, routeFile);
  }
});

// The lock is not a route. `npm run screenshots` checks the other tours in the same way.
test('every state of the lock is accessible', async ({ app, page }) => {
  await TOURS.lock.runTour(app, (stateName) => expectAccessiblePage(page, stateName));
});

test('a roll can be taken by accessible names and the keyboard alone', async ({ app, page }) => {
  await app.openUrl('/?scenario=free');

  await activateByKeyboard(app, 'Take the roll');
  await activateByKeyboard(app, /Aubert, Unmarked$/);
  await activateByKeyboard(app, /Aubert, Present$/);
  await expect(getControl(page, /Aubert, Absent, unjustified$/)).toBeFocused();
  await activateByKeyboard(app, /^Status of .* Bernard$/);
  await activateByKeyboard(app, 'Late');
  await expect(getControl(page, /Bernard, Late$/)).toBeVisible();
  await activateByKeyboard(app, 'All present');
  await activateByKeyboard(app, 'Finish');

  await expect(getControl(page, /Judo U12.*8 of 10 came.*Done/)).toBeVisible();
});
