import { createHistoryFixture } from '../../../tests/support/attendanceHistory';
import { readSharedText } from '../../../tests/support/sharedFiles';
import { TODAY } from '../../../tests/support/testPlatform';
import {
  createClassFixture,
  generateNames,
  seedExemption,
  seedMarks,
} from '../../../tests/support/testRegister';
import { insertRows, updateRow } from '../../db/rows';
import { printClassList, printRegister } from './printing';
import { getRegisterGrid } from '../statistics/registerGrid';

async function renderRegister({ context, slotId }) {
  await printRegister(context, { scope: { slotId }, language: 'en' });
  return readSharedText(context.platform);
}

async function renderClassList({ context, slotId }) {
  await printClassList(context, { slotId, language: 'en' });
  return readSharedText(context.platform);
}

/** Returns the text of each page, with one space in place of each run of tags and whitespace. */
function extractPageTexts(html) {
  return html
    .split('<section>')
    .slice(1)
    .map((page) => page.replace(/(<[^>]+>|\s)+/g, ' '));
}

describe('getRegisterGrid', () => {
  test('lists an unfinished session without its marks', async () => {
    const { context, slotId, sessionKey, memberIds } = await createClassFixture();
    await seedMarks(context, sessionKey, { [memberIds[0]]: 'present' });

    const { sessions, members } = await getRegisterGrid(context, { slotId });

    expect(sessions).toMatchObject([{ date: TODAY, rollStatus: 'inProgress' }]);
    expect(members.map((member) => member.statusByDate)).toEqual([{}, {}, {}]);
  });

  test('keeps the marks of a member who has since been archived', async () => {
    const { context, slotId, memberIds } = await createHistoryFixture({ 'Inès Aubert': 'L' });
    await updateRow(context.database, 'members', memberIds[0], { archived: true });

    const { members } = await getRegisterGrid(context, { slotId });

    expect(members).toMatchObject([{ statusByDate: { [TODAY]: 'late' } }]);
  });
});

describe('printRegister', () => {
  test('prints a member’s marks, count and rate', async () => {
    const fixture = await createHistoryFixture({ 'Inès Aubert': 'PPPPLAAE' });

    const [page] = extractPageTexts(await renderRegister(fixture));

    expect(page).toContain('Aubert Inès P P P P L A A E 5 / 7 71%');
  });

  test('repeats the dates on a second page of members', async () => {
    const history = Object.fromEntries(generateNames(21).map((name) => [name, 'P']));

    const pages = extractPageTexts(await renderRegister(await createHistoryFixture(history)));

    expect(pages).toEqual(Array(2).fill(expect.stringContaining('Member 10 Mar 2027')));
  });

  test('repeats the names on a second page of sessions', async () => {
    const fixture = await createHistoryFixture({ 'Inès Aubert': 'P'.repeat(31) });

    const pages = extractPageTexts(await renderRegister(fixture));

    expect(pages).toEqual(Array(2).fill(expect.stringContaining('Aubert Inès P')));
  });

  test('shares a PDF named after the period and the class', async () => {
    const fixture = await createHistoryFixture({ 'Inès Aubert': 'P' });

    await renderRegister(fixture);

    expect(fixture.context.platform.shareSheet.sharedFiles.at(-1)).toMatchObject({
      fileName: 'Register-All-time-Judo-U12-Wed-17-00.pdf',
      mimeType: 'application/pdf',
    });
  });
});

describe('printClassList', () => {
  test('prints a member’s contact, medical alert and current exemption', async () => {
    const fixture = await createClassFixture();
    const {
      context,
      memberIds: [memberId],
    } = fixture;
    const contact = { id: '1', memberId, name: 'Anne', relation: 'Mother', phone: '06 12' };
    await insertRows(context.database, 'emergencyContacts', [contact]);
    await updateRow(context.database, 'members', memberId, { medicalAlert: 'Asthma' });
    await seedExemption(context, { memberId });

    const [page] = extractPageTexts(await renderClassList(fixture));

    expect(page).toContain('Aubert Inès Anne (Mother) · 06 12 Asthma Exempt until 10 Mar 2027');
  });

  test('repeats the column headings on each page', async () => {
    const fixture = await createClassFixture({ names: generateNames(40) });

    const pages = extractPageTexts(await renderClassList(fixture));

    expect(pages).toEqual(Array(2).fill(expect.stringContaining('Member Emergency contacts')));
  });

  test('lists the members of a class that has not begun', async () => {
    const fixture = await createClassFixture({ slot: { fromDate: '2027-09-01' } });

    expect(await renderClassList(fixture)).toContain('Chevalier');
  });

  test('refuses a class without members', async () => {
    await expect(renderClassList(await createClassFixture({ names: [] }))).rejects.toMatchObject({
      code: 'stats.errors.emptyClassList',
    });
  });
});

test.each([
  ['register', renderRegister],
  ['class list', renderClassList],
])('the %s escapes the names of members and activities', async (_name, renderDocument) => {
  const activity = { name: '</title><script>' };
  const fixture = await createHistoryFixture({ '<img> "R&B"': 'P' }, { activity });

  const html = await renderDocument(fixture);

  expect(html).not.toMatch(/<img|<script/);
  expect(html).toContain('<b>&quot;R&amp;B&quot;</b> &lt;img&gt;');
});
