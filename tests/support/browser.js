const { test: baseTest, expect } = require('@playwright/test');

async function runWithCleanConsole(page, runTest) {
  const problems = [];
  page.on('pageerror', (error) => problems.push(error.message));
  page.on('console', (message) => {
    if (['error', 'warning'].includes(message.type())) problems.push(message.text());
  });
  await runTest(page);
  expect(problems).toEqual([]);
}

/**
 * Playwright's `test`, which also fails on any console error, console warning or uncaught error.
 * The fixture `secondPage` shares no storage with `page`, like a second device.
 */
const test = baseTest.extend({
  page: ({ page }, runTest) => runWithCleanConsole(page, runTest),
  async secondPage({ browser }, runTest) {
    const context = await browser.newContext();
    await runWithCleanConsole(await context.newPage(), runTest);
    await context.close();
  },
});

/** Locates a control by its whole accessible name, or by a pattern. */
function getControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true });
}

/** Locates text on the screen in front; covered screens stay in the document. */
function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

module.exports = { test, expect, getControl, getVisibleText };
