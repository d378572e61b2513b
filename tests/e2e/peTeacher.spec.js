const { readFile } = require('node:fs/promises');
const { expect, getControl, test } = require('../support/browser');
const {
  advanceClock,
  expectFigures,
  expectText,
  fillField,
  openTab,
  pickDateTime,
  searchMembers,
  tapControl,
} = require('./support/controls');
const { listCohortNames } = require('./support/names');
const { getMemberRow, getSessionCard, takeRoll } = require('./support/rolls');
const {
  createClass,
  enrolFilteredMembers,
  importMembers,
  launchFreshInstall,
  purchaseSubscription,
} = require('./support/setup');

const CLASSES = [
  { name: '7A', weekday: 'Monday', startTime: '09:00' },
  { name: '7B', weekday: 'Monday', startTime: '10:00', alternateWeeksFrom: '2026-10-05' },
  { name: '7C', weekday: 'Monday', startTime: '10:00', alternateWeeksFrom: '2026-10-12' },
  { name: '8A', weekday: 'Tuesday', startTime: '09:00' },
  { name: '8B', weekday: 'Tuesday' },
  { name: '8C', weekday: 'Wednesday' },
  { name: '9A', weekday: 'Thursday' },
  { name: '9B', weekday: 'Friday' },
];

const PUPILS = CLASSES.flatMap(({ name }, classIndex) =>
  listCohortNames(classIndex).map(({ firstName, lastName }) => ({
    Surname: lastName,
    Forename: firstName,
    'Date of birth': '23/04/2014',
    Class: name,
  })),
);

async function exportCsvLines(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tapControl(page, 'Export CSV'),
  ]);
  return (await readFile(await download.path(), 'utf8')).trim().split('\r\n');
}

test('a PE teacher goes from the school’s list to a term report', async ({ page }) => {
  test.slow();
  await launchFreshInstall(page, '2026-10-04T15:00');

  await test.step('subscribe and import 240 pupils', async () => {
    await purchaseSubscription(page);
    await importMembers(page, PUPILS);
    await expectText(page, '240 members');
  });

  await test.step('create eight classes of 30', async () => {
    await openTab(page, 'Classes');
    for (const slot of CLASSES) {
      await createClass(page, slot);
      await enrolFilteredMembers(page, {
        filterName: 'Group',
        optionLabel: slot.name,
        memberCount: 30,
      });
    }
    await expectText(page, '8 activities · 8 slots');
  });

  await test.step('enter the holiday', async () => {
    await openTab(page, 'Settings');
    await tapControl(page, /^Holidays/);
    await tapControl(page, 'Add a holiday');
    await fillField(page, 'Name', 'Half-term');
    await pickDateTime(page, 'First day', '2026-10-17');
    await pickDateTime(page, 'Last day', '2026-11-01');
    await tapControl(page, 'Save');
    await expectText(page, '17 Oct – 1 Nov 2026 · 16 days');
    await tapControl(page, 'Back');
  });

  await test.step('5 October: 7A and 7B', async () => {
    await advanceClock(page, '2026-10-05T09:00');
    await openTab(page, 'Today');
    await takeRoll(page, '7A', [
      { name: 'Inès Aubert', status: 'Absent, unjustified' },
      { name: 'Jade Chevalier', status: 'Absent, unjustified' },
    ]);
    await takeRoll(page, '7B');
    await expect(getSessionCard(page, '7A')).toContainText('28 of 30 came');
    await expect(getSessionCard(page, '7C')).toBeHidden();
  });

  await test.step('12 October: a late medical note exempts Jade, then 7A and 7C', async () => {
    await advanceClock(page, '2026-10-12T09:00');
    await openTab(page, 'Members');
    await searchMembers(page, 'chevalier jade');
    await getMemberRow(page, 'Jade Chevalier').click();
    await tapControl(page, 'Add an exemption');
    await pickDateTime(page, 'Start date', '2026-10-05');
    await pickDateTime(page, 'End date', '2026-11-02');
    await tapControl(page, 'Save');
    await expectText(page, 'This exemption covers 1 absence');
    await tapControl(page, 'Change to exempt');
    await tapControl(page, 'Back');
    await openTab(page, 'Today');
    await takeRoll(page, '7A', [{ name: 'Malo Bernard', status: 'Late', reason: 'School bus' }]);
    await takeRoll(page, '7C');
    await expect(getSessionCard(page, '7B')).toBeHidden();
  });

  await test.step('19 October: no class meets', async () => {
    await advanceClock(page, '2026-10-19T09:00');
    await expectText(page, 'Classes are on holiday. The last day off is Sunday 1 November.');
    // The five classes of Tuesday to Friday, for two weeks.
    await expectText(page, '10 rolls not taken');
  });

  await test.step('2 November: 7A, on the last day of the exemption, and 7B', async () => {
    await advanceClock(page, '2026-11-02T09:00');
    await expectText(getSessionCard(page, '7A'), '30 enrolled · 1 exempt');
    await takeRoll(page, '7A', [
      { name: 'Inès Aubert', status: 'Absent, justified', reason: 'Sick' },
    ]);
    await takeRoll(page, '7B');
  });

  await test.step('9 November: 7A, with Jade back, and 7C', async () => {
    await advanceClock(page, '2026-11-09T09:00');
    await expectText(getSessionCard(page, '7A'), '30 enrolled');
    await takeRoll(page, '7A');
    await takeRoll(page, '7C');
  });

  await test.step('read the statistics of the term', async () => {
    await openTab(page, 'Stats');
    await tapControl(page, 'Period, This season');
    await tapControl(page, 'Dates', 'radio');
    await pickDateTime(page, 'From', '2026-10-05');
    await tapControl(page, 'Show these dates');
    // 8 rolls of 30 are 240 records: 3 exempt, 2 absent and 235 attended.
    await expectText(page, '8 rolls taken');
    await expectText(page, '235 of 237');
    await expectFigures(page, {
      'Attendance rate': '99%',
      Present: 234,
      Late: 1,
      Justified: 1,
      Unjustified: 1,
      Exempt: 3,
    });
    // The five classes of Tuesday to Friday, for three weeks.
    await expectText(page, '15 past rolls are not counted');
  });

  await test.step('export the records of 7A', async () => {
    await tapControl(page, 'Activity');
    await tapControl(page, '7A', 'radio');
    await expectText(page, '4 rolls taken');
    const [header, ...records] = await exportCsvLines(page);
    expect(header).toBe('Date,Start,Activity,Last name,First name,Status,Reason');
    expect(records).toHaveLength(120);
    expect(records.filter((record) => !record.includes('Present'))).toEqual([
      '2026-10-05,09:00,7A,Aubert,Inès,"Absent, unjustified",',
      '2026-10-05,09:00,7A,Chevalier,Jade,Exempt,',
      '2026-10-12,09:00,7A,Bernard,Malo,Late,School bus',
      '2026-10-12,09:00,7A,Chevalier,Jade,Exempt,',
      '2026-11-02,09:00,7A,Aubert,Inès,"Absent, justified",Sick',
      '2026-11-02,09:00,7A,Chevalier,Jade,Exempt,',
    ]);
  });

  await test.step('save and export a report with one row per pupil', async () => {
    await tapControl(page, 'Customise report');
    await tapControl(page, 'Member', 'radio');
    await tapControl(page, 'Save report');
    await fillField(page, 'Report name', 'Autumn term');
    await tapControl(page, 'Save');
    await expect(getControl(page, 'Save this report', 'dialog')).toBeHidden();
    const lines = await exportCsvLines(page);
    expect(lines).toHaveLength(31);
    expect(lines.slice(0, 5)).toEqual([
      'Last name,First name,Sessions,Present,Late,Justified,Unjustified,Exempt,Rate (%)',
      'Aubert,Inès,4,2,0,1,1,0,50',
      'Bernard,Malo,4,3,1,0,0,0,100',
      'Chevalier,Jade,4,1,0,0,0,3,100',
      'Diallo,Sacha,4,4,0,0,0,0,100',
    ]);
  });
});
