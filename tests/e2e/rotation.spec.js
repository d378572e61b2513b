const { test, expect } = require('../screenshots/support/fixtures');
const { getControl } = require('../support/browser');

async function rotateDevice(app) {
  const { width, height } = app.page.viewportSize();
  await app.page.setViewportSize({ width: height, height: width });
  await app.waitUntilIdle();
}

const VIEWPORT_BY_DEVICE = {
  'a phone in portrait': { width: 390, height: 844 },
  'a tablet in landscape': { width: 1180, height: 820 },
};

for (const [device, viewport] of Object.entries(VIEWPORT_BY_DEVICE)) {
  test(`rotating ${device} keeps the roll's marks and its open sheet`, async ({ app, page }) => {
    await page.setViewportSize(viewport);
    await app.openUrl('/?scenario=free');
    await app.pressButton('today.takeRoll');
    await app.pressControl('button', /Aubert, Unmarked$/);
    await app.pressControl('button', /^Status of .* Bernard$/);
    await app.fillField('roll.reason', 'School bus');

    await rotateDevice(app);
    await app.pressButton('common.status.late');

    await expect(getControl(page, /Aubert, Present$/)).toBeInViewport();
    await expect(getControl(page, /Bernard, Late · School bus$/)).toBeInViewport();
  });
}

test('rotation keeps the input of a form', async ({ app, page }) => {
  await app.openUrl('/members/new?scenario=free');
  await app.fillField('members.fields.firstName', 'Maya');

  await rotateDevice(app);

  await expect(getControl(page, 'First name', 'textbox')).toHaveValue('Maya');
});

test('rotation keeps an open member filter', async ({ app, page }) => {
  await app.openUrl('/members?scenario=free');
  await app.pressButton('members.filters.groupId');

  await rotateDevice(app);

  await expect(getControl(page, 'Competition', 'radio')).toBeInViewport();
});

test("rotation keeps the calendar's week and selected day", async ({ app, page }) => {
  await app.openUrl('/calendar?scenario=free');
  await app.pressRadio('calendar.modes.week');
  await app.pressButton('calendar.next.week');
  await app.pressControl('radio', /^Friday 19 March/);

  await rotateDevice(app);

  await expect(getControl(page, /^Friday 19 March/, 'radio')).toBeChecked();
  await expect(getControl(page, /^Monday 15 March/, 'radio')).toBeInViewport();
  await expect(getControl(page, /^Sunday 21 March/, 'radio')).toBeInViewport();
});
