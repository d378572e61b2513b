const { expect, test } = require('../support/browser');
const { expectText, openTab } = require('./support/controls');

test('the Members list stays virtualised under another tab', async ({ page }) => {
  await page.goto('/members?scenario=demo');
  await expectText(page, 'Aubert');

  await openTab(page, 'Classes');

  await expectText(page, 'Baby gym');
  await expect(page.getByText('Weber')).not.toBeAttached();
});
