const path = require('node:path');
const { expect, getControl, test } = require('../support/browser');
const {
  advanceClock,
  expectFigures,
  expectText,
  openTab,
  pickDateTime,
  pickFile,
  searchMembers,
  selectOption,
  tapControl,
} = require('./support/controls');
const { listCohortNames } = require('./support/names');
const { getMemberRow, getSessionCard, openNextRoll, takeRoll } = require('./support/rolls');
const { createBackup, enterPasscode, openBackup, setPasscode } = require('./support/security');
const {
  createClass,
  enrolFilteredMembers,
  importMembers,
  launchFreshInstall,
  purchaseSubscription,
  saveSlot,
} = require('./support/setup');

const PASSCODE = '2580';
const BACKUP_PASSWORD = 'tatami ceinture orange';
const PHOTO_PATH = path.join(__dirname, '../../assets/images/icon.png');

const AGE_GROUPS = [
  { category: 'U8', startTime: '14:00', weekdays: ['Wednesday', 'Saturday'] },
  { category: 'U10', startTime: '15:00', weekdays: ['Wednesday', 'Saturday'] },
  { category: 'U12', weekdays: ['Tuesday', 'Thursday'] },
  { category: 'U14', weekdays: ['Monday', 'Friday', 'Saturday'] },
];

const CHILDREN = AGE_GROUPS.flatMap(({ category }, groupIndex) =>
  listCohortNames(groupIndex).map(({ firstName, lastName }, index) => ({
    'Last name': lastName,
    'First name': firstName,
    Category: category,
    'Parent name': `Claire ${lastName}`,
    'Parent phone': `06 39 98 00 ${10 + index}`,
    'Medical alert': `${firstName} ${lastName}` === 'Malo Bernard' ? 'Asthma' : '',
  })),
);

/** Taps the button `name` and returns the URL that it opens. The navigation itself is cancelled. */
async function captureOpenedUrl(page, name) {
  const urls = await page.evaluateHandle(() => {
    const openedUrls = [];
    const cancelNavigation = (event) => {
      event.preventDefault();
      openedUrls.push(event.destination.url);
    };
    globalThis.navigation.addEventListener('navigate', cancelNavigation, { once: true });
    return openedUrls;
  });
  await tapControl(page, name);
  return (await page.waitForFunction(([url]) => url, urls)).jsonValue();
}

test('a judo coach runs a club of 120 and moves it to a new phone', async ({
  page,
  secondPage,
}) => {
  test.slow();
  await launchFreshInstall(page, '2026-09-09T09:00');

  await test.step('import 120 children and enrol them on nine slots', async () => {
    await purchaseSubscription(page);
    await importMembers(page, CHILDREN);
    await openTab(page, 'Classes');
    for (const { category, startTime, weekdays } of AGE_GROUPS) {
      const name = `Judo ${category}`;
      await createClass(page, { name, capacity: 30, weekday: weekdays[0], startTime });
      for (const weekday of weekdays.slice(1)) {
        await tapControl(page, 'Skip for now');
        await tapControl(page, `Add a slot, ${name}`);
        await saveSlot(page, { weekday });
      }
      await tapControl(page, /^Enrol in all slots/, 'checkbox');
      await enrolFilteredMembers(page, {
        filterName: 'Category',
        optionLabel: category,
        memberCount: 30,
      });
    }
    await expectText(page, '4 activities · 9 slots');
  });

  await test.step('9 September: a child comes for a trial and has her photo taken', async () => {
    await openTab(page, 'Today');
    await openNextRoll(page, 'Judo U8');
    await tapControl(page, 'More actions');
    await tapControl(page.getByRole('dialog'), 'Add someone');
    await searchMembers(page, 'zoé blanc');
    await tapControl(page, 'Add a member');
    await pickFile(page, 'Library', PHOTO_PATH);
    await expect(getControl(page, 'Remove the photo')).toBeVisible();
    await tapControl(page, 'Save');
    await tapControl(page, 'Add to this roll');
    await expect(getMemberRow(page, 'Zoé Blanc')).toBeVisible();
    await tapControl(page, 'All present');
    await tapControl(page, 'Finish');
    await expect(getSessionCard(page, 'Judo U8')).toContainText('31 of 31 came');
    await takeRoll(page, 'Judo U10');
  });

  await test.step('Inès moves up to a full class from next week', async () => {
    await openTab(page, 'Classes');
    await tapControl(page, /^Judo U8, Wednesday/);
    await getMemberRow(page, 'Inès Aubert').click();
    await tapControl(page, 'Move to another class');
    await selectOption(page, 'Move to', 'Judo U10 · Wed 15:00');
    await pickDateTime(page, 'From', '2026-09-16');
    await tapControl(page, 'Move');
    await expect(page.getByRole('alertdialog')).toContainText('31 members for a capacity of 30');
    await tapControl(page, 'Enrol anyway');
    await expect(getMemberRow(page, 'Inès Aubert')).toContainText('Leaves after 15 Sep');
    await tapControl(page, 'Back');
  });

  await test.step('16 September: the headcounts follow the move', async () => {
    await expect(getControl(page, /^Judo U8, Wednesday/)).toContainText('30 / 30');
    await advanceClock(page, '2026-09-16T14:00');
    await expect(getControl(page, /^Judo U8, Wednesday/)).toContainText('29 / 30');
    await expect(getControl(page, /^Judo U10, Wednesday/)).toContainText('31 / 30');
  });

  await test.step('Malo is hurt: read his alert, call his mother and exempt him', async () => {
    await openTab(page, 'Today');
    await openNextRoll(page, 'Judo U8');
    await tapControl(page, 'All present');
    await tapControl(page, 'Medical alert for Malo Bernard');
    await expectText(page, 'Asthma');
    expect(await captureOpenedUrl(page, /^Call Claire Bernard/)).toBe('tel:0639980011');
    await tapControl(page, 'Add an exemption');
    await tapControl(page, '2 weeks', 'checkbox');
    await tapControl(page, 'Save');
    await expect(getMemberRow(page, 'Malo Bernard')).toContainText(/Present.*Exempt until 29 Sep/);
    await tapControl(page, 'Finish');
    await expect(getSessionCard(page, 'Judo U8')).toContainText('29 of 29 came');
    await takeRoll(page, 'Judo U10', [{ name: 'Inès Aubert', status: 'Late' }]);
  });

  await test.step('23 September: Malo is exempt and Jade is absent', async () => {
    await advanceClock(page, '2026-09-23T14:00');
    await takeRoll(page, 'Judo U8', [{ name: 'Jade Chevalier', status: 'Absent, unjustified' }]);
    await expect(getSessionCard(page, 'Judo U8')).toContainText('27 of 29 came');
  });

  await test.step('a passcode locks the next launch', async () => {
    await openTab(page, 'Settings');
    await setPasscode(page, PASSCODE);
    await page.reload();
    await expectText(page, 'Enter your passcode');
    await expect(page.getByRole('tab')).toHaveCount(0);
    await enterPasscode(page, PASSCODE);
  });

  await test.step('back up, and restore on the new phone', async () => {
    const file = await createBackup(page, { password: BACKUP_PASSWORD, passcode: PASSCODE });
    await launchFreshInstall(secondPage, '2026-09-24T09:00');
    await tapControl(secondPage, 'Restore a backup');
    await openBackup(secondPage, { file, password: BACKUP_PASSWORD });
    // The rolls of U8 hold 31, 29 and 29 records, and those of U10 hold 30 and 31.
    await expectFigures(secondPage, {
      Members: 121,
      Photos: 1,
      'Rolls taken': 5,
      'Attendance records': 150,
    });
    await tapControl(secondPage, 'Restore this backup');
    await tapControl(secondPage, 'Replace all data');
    await expect(getSessionCard(secondPage, 'Judo U12')).toContainText('30 enrolled');
  });

  await test.step('the new phone has the attendance and the photo', async () => {
    await openTab(secondPage, 'Stats');
    await expectFigures(secondPage, { Present: 147, Late: 1, Unjustified: 1, Exempt: 1 });
    await openTab(secondPage, 'Members');
    await searchMembers(secondPage, 'zoe');
    const photo = getMemberRow(secondPage, 'Zoé Blanc').locator('img');
    await expect(photo).toHaveJSProperty('naturalWidth', 512);
  });
});
