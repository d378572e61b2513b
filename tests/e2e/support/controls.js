const { expect, getControl, getVisibleText } = require('../../support/browser');

const MINUTE_MS = 60_000;

function tapControl(scope, name, role) {
  return getControl(scope, name, role).click();
}

function openTab(page, name) {
  return tapControl(page, name, 'tab');
}

function fillField(page, label, text) {
  return getControl(page, label, 'textbox').fill(text);
}

function searchMembers(page, query) {
  return getControl(page, 'Name, phone or licence number', 'searchbox').fill(query);
}

function selectOption(page, label, optionLabel) {
  return getControl(page, label, 'combobox').selectOption({ label: optionLabel });
}

/** `value` is a date as YYYY-MM-DD or a time as HH:mm. */
async function pickDateTime(page, label, value) {
  await tapControl(page, new RegExp(`^${label}, `));
  const sheet = getControl(page, label, 'dialog');
  await sheet.getByLabel(label).fill(value);
  await tapControl(sheet, 'Done');
  await expect(sheet).toBeHidden();
}

/** Taps the button `name` and answers its file picker with `file`, a path or a file payload. */
async function pickFile(page, name, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tapControl(page, name)]);
  await chooser.setFiles(file);
}

/** Sets the local `dateTime`, then runs the timer with which the app rereads its clock. */
async function advanceClock(page, dateTime) {
  await page.clock.setSystemTime(new Date(dateTime));
  await page.clock.fastForward(MINUTE_MS);
}

function expectText(scope, text) {
  return expect(getVisibleText(scope, text)).toBeVisible();
}

/** Checks figures whose accessible name is "label, value". */
async function expectFigures(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    const figure = getControl(page, new RegExp(`^${label}, `), 'group');
    await expect(figure).toHaveAccessibleName(`${label}, ${value}`);
  }
}

module.exports = {
  advanceClock,
  expectFigures,
  expectText,
  fillField,
  openTab,
  pickDateTime,
  pickFile,
  searchMembers,
  selectOption,
  tapControl,
};
