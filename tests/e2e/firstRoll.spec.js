const { expect, getControl, test } = require('../support/browser');
const { expectText, fillField, openTab, tapControl } = require('./support/controls');
const { getMemberRow, getSessionCard, openNextRoll } = require('./support/rolls');
const { fillMemberName, launchFreshInstall } = require('./support/setup');

test('a new leader takes a first roll and finds it done after a restart', async ({ page }) => {
  await launchFreshInstall(page, '2027-03-10T16:45');

  await test.step('create a class', async () => {
    await expectText(page, 'Create your first class');
    await tapControl(page, 'Create a class');
    await fillField(page, 'Name', 'Judo U12');
    await fillField(page, 'Capacity', '16');
    await tapControl(page, 'Save');
  });

  await test.step('create and enrol three members from the picker', async () => {
    await tapControl(page, 'Add a member');
    await fillMemberName(page, 'Noé', 'Fontaine');
    await tapControl(page, 'Save and add another');
    await expect(getControl(page, 'First name', 'textbox')).toBeEmpty();
    await fillMemberName(page, 'Léa', 'Étienne');
    await tapControl(page, 'Save');
    await tapControl(page, 'New member');
    await fillMemberName(page, 'Sacha', 'Diallo');
    await tapControl(page, 'Save');
    await expectText(page, '3 / 16');
    await tapControl(page, 'Enrol 3 members');
  });

  await test.step('mark two present and finish', async () => {
    await openNextRoll(page, 'Judo U12');
    await getMemberRow(page, 'Sacha Diallo').click();
    await getMemberRow(page, 'Noé Fontaine').click();
    await tapControl(page, 'Finish');
    await expect(page.getByRole('alertdialog')).toContainText('Léa Étienne');
    await tapControl(page, 'Mark absent and finish');
    await expect(getSessionCard(page, 'Judo U12')).toContainText('Done');
  });

  await test.step('restart', async () => {
    await page.reload();
    await expect(getSessionCard(page, 'Judo U12')).toContainText(/2 of 3 came.*Done/);
    await getSessionCard(page, 'Judo U12').click();
    await expect(getMemberRow(page, 'Léa Étienne')).toContainText('Absent, unjustified');
    await tapControl(page, 'Back');
    await openTab(page, 'Members');
    await expectText(page, '3 / 10');
  });
});
