const path = require('node:path');
const { test: browserTest, expect } = require('../../support/browser');
const { AppDriver } = require('./AppDriver');
const { emulateFontScale } = require('./fontScale');
const { installPageMonitor } = require('./pageMonitor');

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../screenshots');
// A Wednesday, before the demo club's 17:00 session.
const START_TIME = '2027-03-10T16:30:00Z';

/** The browser `test` at a fixed date, with an AppDriver as `app` and a `fontScale` option. */
const test = browserTest.extend({
  fontScale: [1, { option: true }],
  // Whether each captured state is also checked for accessibility.
  isAudited: [false, { option: true }],
  timezoneId: 'UTC',
  contextOptions: { reducedMotion: 'reduce' },

  async app({ context, page, locale, fontScale }, runTest) {
    // The monitor goes first, since it needs the requestAnimationFrame that the clock replaces.
    await context.addInitScript(installPageMonitor);
    await page.clock.install({ time: START_TIME });
    if (fontScale !== 1) await emulateFontScale(page, fontScale);
    await runTest(new AppDriver(page, new Intl.Locale(locale).language));
  },

  async saveScreenshot({ app, page }, runTest, { project }) {
    await runTest(async (name) => {
      await app.waitUntilIdle();
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`) });
    });
  },
});

module.exports = { test, expect };
