const { expect, getControl } = require('../../support/browser');
const { fillField, tapControl } = require('./controls');

/** Locates a member's row on a roll, or in the Members, class or Stats list. */
function getMemberRow(page, name) {
  return getControl(page, new RegExp(`^${name}, `));
}

/** Locates a session's card on Today. */
function getSessionCard(page, className) {
  return page.getByRole('button', { name: className }).filter({ hasText: /enrolled|came/ });
}

/** Opens the roll that Today puts first, which must be that of `className`. */
async function openNextRoll(page, className) {
  await expect(getSessionCard(page, className)).toContainText('Not taken');
  await tapControl(page, 'Take the roll');
  await expect(getControl(page, className, 'heading')).toBeVisible();
}

async function chooseStatus(page, { name, status, reason }) {
  await tapControl(page, `Status of ${name}`);
  const sheet = getControl(page, name, 'dialog');
  if (reason) await fillField(sheet, 'Reason (optional)', reason);
  await tapControl(sheet, status);
  await expect(sheet).toBeHidden();
}

/** Takes the next roll on Today: everyone is present but for `marks`, as in chooseStatus. */
async function takeRoll(page, className, marks = []) {
  await openNextRoll(page, className);
  await tapControl(page, 'All present');
  for (const mark of marks) await chooseStatus(page, mark);
  await tapControl(page, 'Finish');
  await expect(getSessionCard(page, className)).toContainText('Done');
}

module.exports = { getMemberRow, getSessionCard, openNextRoll, takeRoll };
