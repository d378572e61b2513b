const { expectAccessiblePage } = require('../support/accessibility');
const { test } = require('./support/fixtures');
const { TOURS } = require('./tours');

for (const [tourName, { runTour }] of Object.entries(TOURS)) {
  test(`captures the ${tourName} tour`, async ({ app, page, isAudited, saveScreenshot }) => {
    let captureCount = 0;
    await runTour(app, async (stateName) => {
      captureCount += 1;
      await saveScreenshot(`${tourName}-${String(captureCount).padStart(2, '0')}-${stateName}`);
      if (isAudited) await expectAccessiblePage(page, stateName);
    });
  });
}
