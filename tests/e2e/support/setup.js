const { expect, getControl } = require('../../support/browser');
const {
  expectText,
  fillField,
  openTab,
  pickDateTime,
  pickFile,
  selectOption,
  tapControl,
} = require('./controls');

/** Opens a fresh install at the local `dateTime` and declines the passcode. */
async function launchFreshInstall(page, dateTime) {
  await page.clock.install({ time: new Date(dateTime) });
  await page.goto('/?scenario=empty');
  await tapControl(page, 'Not now');
}

async function purchaseSubscription(page) {
  await openTab(page, 'Settings');
  await tapControl(page, 'Subscribe');
  await expectText(page, '€19.99');
  await tapControl(page, 'Subscribe');
  await tapControl(page, 'Continue');
}

/** Imports a CSV file of `rows`, objects whose keys are the file's headings. */
async function importMembers(page, rows) {
  const lines = [Object.keys(rows[0]), ...rows.map(Object.values)].map((cells) => cells.join(';'));
  const buffer = Buffer.from(lines.join('\r\n'));

  await openTab(page, 'Members');
  await tapControl(page, 'More actions');
  await tapControl(page.getByRole('dialog'), 'Import CSV or Excel');
  await pickFile(page, 'Choose a file', { name: 'members.csv', mimeType: 'text/csv', buffer });
  await tapControl(page, `Import ${rows.length} members`);
  await expectText(page, `${rows.length} members added`);
  await tapControl(page, 'Done');
}

/** Fills and saves the open slot form, which leads to the enrolment picker. */
async function saveSlot(page, { weekday, startTime, alternateWeeksFrom }) {
  await selectOption(page, 'Day', weekday);
  if (startTime) await pickDateTime(page, 'Starts', startTime);
  if (alternateWeeksFrom) {
    await tapControl(page, 'Every other week', 'radio');
    await pickDateTime(page, 'From', alternateWeeksFrom);
  }
  await tapControl(page, 'Save');
  await expect(getControl(page, 'Enrol members', 'heading')).toBeVisible();
}

/** Goes from the Classes tab to the enrolment picker of a new class. */
async function createClass(page, { name, capacity, ...slot }) {
  await tapControl(page, 'New class');
  await fillField(page, 'Name', name);
  if (capacity) await fillField(page, 'Capacity', String(capacity));
  await saveSlot(page, slot);
}

/** In the picker, enrols the `memberCount` members whose `filterName` is `optionLabel`. */
async function enrolFilteredMembers(page, { filterName, optionLabel, memberCount }) {
  await tapControl(page, filterName);
  await tapControl(page, optionLabel, 'radio');
  await expectText(page, `${memberCount} members`);
  await tapControl(page, 'Select all');
  await tapControl(page, `Enrol ${memberCount} members`);
}

async function fillMemberName(page, firstName, lastName) {
  await fillField(page, 'First name', firstName);
  await fillField(page, 'Last name', lastName);
}

module.exports = {
  createClass,
  enrolFilteredMembers,
  fillMemberName,
  importMembers,
  launchFreshInstall,
  purchaseSubscription,
  saveSlot,
};
