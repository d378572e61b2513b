import fs from 'node:fs';
import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import { importLines, parseLines } from '../../../tests/support/rosters';
import { readSharedFile } from '../../../tests/support/sharedFiles';
import { TODAY } from '../../../tests/support/testPlatform';
import {
  createClassFixture,
  seedExemption,
  seedFinishedRoll,
} from '../../../tests/support/testRegister';
import { upsertAttendance } from '../../db/attendance';
import { insertRows } from '../../db/rows';
import { addDays, listDates } from '../../utils/dates';
import { exportAllData } from './dataExport';

const FILE = { fileName: 'data.zip', language: 'en' };

function readEntryText(context, name) {
  return Buffer.from(unzipSync(readSharedFile(context.platform))[`${name}.csv`]).toString();
}

function readEntryRows(context, name) {
  return Papa.parse(readEntryText(context, name), { header: true, skipEmptyLines: true }).data;
}

async function exportSmallRegister() {
  const { context, sessionKey, memberIds } = await createClassFixture({ names: ['Inès Aubert'] });
  const [memberId] = memberIds;
  await importLines(context, ['Name,Mother,Mother phone', 'Inès Aubert,Anne,+33639980001']);
  await seedExemption(context, { memberId, scope: 'partial' });
  await insertRows(context.database, 'observations', [
    { id: 'o', memberId, date: TODAY, text: '=1+1' },
  ]);
  await seedFinishedRoll(context, sessionKey, { [memberId]: 'late' });
  await exportAllData(context, FILE);
  return context;
}

test.each([
  ['members', { firstName: 'Inès', contact1Name: 'Anne' }],
  ['contacts', { lastName: 'Aubert', name: 'Anne', relation: 'Mother', phone: "'+33639980001" }],
  ['exemptions', { lastName: 'Aubert', startDate: TODAY, scope: 'partial' }],
  ['observations', { lastName: 'Aubert', date: TODAY, text: "'=1+1" }],
  ['classes', { activity: 'Judo U12', weekday: '3', location: 'Dojo' }],
  ['enrolments', { activity: 'Judo U12', lastName: 'Aubert', enrolledAt: TODAY }],
  ['sessions', { activity: 'Judo U12', date: TODAY, status: 'done' }],
  ['attendance', { activity: 'Judo U12', date: TODAY, lastName: 'Aubert', status: 'late' }],
])('exports %s', async (name, expectedRow) => {
  expect(readEntryRows(await exportSmallRegister(), name)).toMatchObject([expectedRow]);
});

test('exports holidays', async () => {
  const { context } = await createClassFixture();
  const holiday = { name: 'Spring', startDate: '2027-04-10', endDate: '2027-04-25' };
  await insertRows(context.database, 'holidays', [{ id: 'h', ...holiday }]);

  await exportAllData(context, FILE);

  expect(readEntryRows(context, 'holidays')).toEqual([holiday]);
});

test('exports earlier schedules', async () => {
  const { context, slotId } = await createClassFixture();
  const schedule = { endDate: TODAY, startTime: '09:00', endTime: '10:00' };
  await insertRows(context.database, 'earlierSchedules', [
    { slotId, weekday: 1, intervalWeeks: 1, ...schedule },
  ]);

  await exportAllData(context, FILE);

  expect(readEntryRows(context, 'earlier-schedules')).toMatchObject([
    { classId: slotId, ...schedule },
  ]);
});

test('links attendance to members and sessions by id', async () => {
  const context = await exportSmallRegister();

  expect(readEntryRows(context, 'attendance')[0]).toMatchObject({
    memberId: readEntryRows(context, 'members')[0].id,
    sessionId: readEntryRows(context, 'sessions')[0].sessionId,
  });
});

test('writes a members file that can be imported', async () => {
  const text = readEntryText(await exportSmallRegister(), 'members');

  expect((await parseLines([text])).members).toMatchObject([
    { lastName: 'Aubert', licenceNo: null, emergencyContacts: [{ phone: '+33639980001' }] },
  ]);
});

test('writes attendance in date order across batches, and reports progress', async () => {
  const { context, activityId, memberIds } = await createClassFixture();
  const dates = listDates({ startDate: addDays(TODAY, -249), endDate: TODAY });
  const session = { activityId, startTime: '17:00', endTime: '18:00', status: 'scheduled' };
  const record = {
    memberId: memberIds[0],
    status: 'present',
    markedAt: TODAY,
    reason: 'x'.repeat(900),
  };
  await insertRows(
    context.database,
    'sessions',
    dates.map((date, index) => ({ ...session, id: `s${index}`, date })),
  );
  await upsertAttendance(
    context.database,
    dates.map((_, index) => ({ ...record, sessionId: `s${index}` })),
  );
  const onProgress = jest.fn();

  await exportAllData(context, { ...FILE, onProgress });

  expect(readEntryRows(context, 'attendance').map((row) => row.date)).toEqual(dates);
  const percentages = onProgress.mock.calls.map(([fraction]) => Math.round(100 * fraction));
  expect(percentages.slice(-4)).toEqual([20, 52, 84, 100]);
});

test('shares nothing and leaves no file when it is interrupted', async () => {
  const { context } = await createClassFixture();
  const onProgress = jest.fn().mockRejectedValue(new Error('cancelled'));

  await expect(exportAllData(context, { ...FILE, onProgress })).rejects.toThrow('cancelled');

  expect(context.platform.shareSheet.sharedFiles).toEqual([]);
  expect(fs.readdirSync(context.platform.directory, { recursive: true }).join()).not.toContain(
    'data.zip',
  );
});
